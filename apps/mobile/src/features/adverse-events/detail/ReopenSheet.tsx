import { isRecoveredOutcome } from '@graftline/clinical';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useMrnCheck } from '@/features/records/forms/useMrnCheck';
import { createOptionalReasonSchema } from '@/features/records/schemas/free-text-schema';
import { buildUpdateEdits } from '@/sync/edits';
import { Notice } from '@/ui/feedback/Notice';
import { TextField } from '@/ui/form/TextField';

import { type EventSheetProps } from './event-props';
import { EventFormSheet } from './EventFormSheet';

export function ReopenSheet({ patient, event, onClose }: EventSheetProps): ReactNode {
  const [shownToxicity] = useState(event.toxicity);
  const mrnCheck = useMrnCheck(patient);
  const form = useForm({
    resolver: zodResolver(z.object({ reason: createOptionalReasonSchema(mrnCheck) })),
    defaultValues: { reason: '' },
  });
  const clearsOutcome = isRecoveredOutcome(shownToxicity.outcome);
  const fields = { resolvedDate: null, outcome: clearsOutcome ? null : shownToxicity.outcome };

  return (
    <EventFormSheet
      title="Reopen event"
      patient={patient}
      event={event}
      form={form}
      buildEdits={({ reason }) => buildUpdateEdits('toxicities', shownToxicity, fields, reason)}
      submitLabel="Reopen event"
      successMessage="Event reopened"
      onClose={onClose}
    >
      <Notice
        message={`This clears the resolved date${clearsOutcome ? ' and the outcome' : ''}. If the event resolved and then came back, add a new AE instead.`}
      />
      <TextField
        control={form.control}
        name="reason"
        label="Reason (optional)"
        hint="It appears in the audit trail."
      />
    </EventFormSheet>
  );
}
