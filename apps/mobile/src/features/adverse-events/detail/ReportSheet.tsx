import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { getCurrentMinute } from '@/features/adverse-events/forms/toxicity-fields';
import { buildUpdateEdits } from '@/sync/edits';
import { DateTimeField } from '@/ui/form/DateTimeField';

import { type EventSheetProps } from './event-props';
import { EventFormSheet } from './EventFormSheet';
import { createReportSchema } from './sheet-schemas';

export function ReportSheet({ patient, event, onClose }: EventSheetProps): ReactNode {
  const [shownToxicity] = useState(event.toxicity);
  const form = useForm({
    resolver: zodResolver(createReportSchema(event.toxicity)),
    defaultValues: { reportedAt: getCurrentMinute() },
  });

  return (
    <EventFormSheet
      title="Mark reported"
      patient={patient}
      event={event}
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
    </EventFormSheet>
  );
}
