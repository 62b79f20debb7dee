import { OUTCOME_LABELS, toCalendarDate } from '@graftline/clinical';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { buildUpdateEdits } from '@/sync/edits';
import { ChoiceField } from '@/ui/form/ChoiceField';
import { DateField } from '@/ui/form/DateField';
import { buildOptions } from '@/ui/option';

import { type EventSheetProps } from './event-props';
import { EventFormSheet } from './EventFormSheet';
import { createResolveSchema, getResolveDefaults } from './sheet-schemas';

const OUTCOME_OPTIONS = buildOptions(['recovered', 'recoveredWithSequelae', 'unknown'], OUTCOME_LABELS);

export function ResolveSheet({ patient, event, onClose }: EventSheetProps): ReactNode {
  const [shownToxicity] = useState(event.toxicity);
  const form = useForm({
    resolver: zodResolver(createResolveSchema(event)),
    defaultValues: getResolveDefaults(shownToxicity, toCalendarDate(new Date())),
  });

  return (
    <EventFormSheet
      title="Mark resolved"
      patient={patient}
      event={event}
      form={form}
      buildEdits={(fields) => buildUpdateEdits('toxicities', shownToxicity, fields)}
      submitLabel="Save as resolved"
      successMessage="Marked resolved"
      onClose={onClose}
    >
      <DateField control={form.control} name="resolvedDate" label="Resolved" />
      <ChoiceField
        control={form.control}
        name="outcome"
        label="Outcome (optional)"
        options={OUTCOME_OPTIONS}
        isClearable
      />
    </EventFormSheet>
  );
}
