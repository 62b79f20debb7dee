import { formatCount } from '@graftline/clinical';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { findMovableEntries } from '@/sync/outbox/move-entries';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { DropdownField } from '@/ui/form/DropdownField';
import { FormSheet } from '@/ui/form/FormSheet';

import type { ItemSheetProps } from './item-sheet';
import { listMoveTargets } from './move-targets';
import { OutboxItemPreview } from './OutboxItemPreview';

const moveSchema = z.object({ targetPatientId: z.string().min(1, 'Choose a patient.') });

export function MoveEntriesSheet({ item, onClose }: ItemSheetProps): ReactNode {
  const engine = useSyncEngine();
  const [entries] = useState(() => findMovableEntries(engine.getOutboxItems(), item.patientId));
  const [{ options, suggestedPatientId }] = useState(() =>
    listMoveTargets(engine.getPatientList(), engine.getSiteDirectory().studies, item.patientId),
  );
  const form = useForm({
    resolver: zodResolver(moveSchema),
    defaultValues: { targetPatientId: suggestedPatientId ?? '' },
  });
  const entryCount = formatCount(entries.length, 'entry', 'entries');

  return (
    <FormSheet
      form={form}
      title="Move to another patient"
      message={
        item.table === 'patients'
          ? 'Do this only if both are the same person. Your own enrollment is then discarded, with its MRN and dates.'
          : 'Choose the patient that these entries belong to.'
      }
      submitLabel={`Move ${entryCount}`}
      successMessage={`${entryCount} moved`}
      onSubmit={({ targetPatientId }) => engine.moveEntries(item.patientId, targetPatientId)}
      onClose={onClose}
    >
      <DropdownField
        control={form.control}
        name="targetPatientId"
        label="Move to"
        placeholder="Choose a patient"
        options={options}
      />
      <OutboxItemPreview items={entries} />
    </FormSheet>
  );
}
