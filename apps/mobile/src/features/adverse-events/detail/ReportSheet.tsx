import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { getCurrentMinute } from '@/features/adverse-events/forms/toxicity-fields';
import { ChartFormSheet } from '@/features/records/forms/ChartFormSheet';
import { buildUpdateEdits } from '@/sync/edits';
import { DateTimeField } from '@/ui/form/DateTimeField';

import { formatEventLabel } from './event-facts';
import { type EventSheetProps } from './event-props';
import { createReportSchema } from './sheet-schemas';

export function ReportSheet({ patient, event, onClose }: EventSheetProps): ReactNode {
  const [shownToxicity] = useState(event.toxicity);
  const form = useForm({
    resolver: zodResolver(createReportSchema(event.toxicity)),
    defaultValues: { reportedAt: getCurrentMinute() },
  });

  return (
    <ChartFormSheet
      title="Mark reported"
      message={formatEventLabel(event, patient)}
      form={form}
      buildEdits={(fields) => buildUpdateEdits('toxicities', shownToxicity, fields)}
      submitLabel="Save as reported"
      successMessage="Marked reported"
      onClose={onClose}
    >
      <DateTimeField
        control={form.control}
        name="reportedAt"
        label="Reported"
        hint="When the site sent its report to the sponsor. Graftline does not send that report."
      />
    </ChartFormSheet>
  );
}
