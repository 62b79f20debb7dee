import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { describeRejection } from '@/features/records/describe/describe-rejection';
import { pastDateSchema } from '@/features/records/schemas/date-schema';
import { findRejectedDateField } from '@/features/sync/corrections';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { DateField } from '@/ui/form/DateField';
import { FormSheet } from '@/ui/form/FormSheet';

import type { ItemSheetProps } from './item-sheet';
import { OutboxItemRow } from './OutboxItemRow';

export function CorrectDateSheet({ item, onClose }: ItemSheetProps): ReactNode {
  const engine = useSyncEngine();
  const field = findRejectedDateField(item);
  if (field === null) throw new Error(`Outbox item ${item.id} was not rejected for a date`);
  const allowsFuture = field === 'stopDate';
  const form = useForm({
    resolver: zodResolver(z.object({ date: allowsFuture ? z.string() : pastDateSchema })),
    defaultValues: { date: item.payload[field] ?? null },
  });

  return (
    <FormSheet
      form={form}
      title="Correct the date"
      message={describeRejection(item)}
      submitLabel="Save and resend"
      successMessage="Date corrected"
      onSubmit={({ date }) => engine.correctItem(item.id, { [field]: date })}
      onClose={onClose}
    >
      <OutboxItemRow item={item} />
      <DateField control={form.control} name="date" label="Date" allowsFuture={allowsFuture} />
    </FormSheet>
  );
}
