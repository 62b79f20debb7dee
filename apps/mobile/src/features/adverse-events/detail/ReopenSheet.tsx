import { isRecoveredOutcome } from '@graftline/clinical';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ChartFormSheet } from '@/features/records/forms/ChartFormSheet';
import { useMrnCheck } from '@/features/records/forms/useMrnCheck';
import { createOptionalReasonSchema } from '@/features/records/schemas/free-text-schema';
import { buildUpdateEdits } from '@/sync/edits';
import { Notice } from '@/ui/feedback/Notice';
import { TextField } from '@/ui/form/TextField';

import { formatEventLabel } from './event-facts';
import { type EventSheetProps } from './event-props';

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
    <ChartFormSheet
      title="Reopen event"
      message={formatEventLabel(event, patient)}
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
        label="Reason"
        hint="Optional. It appears in the audit trail."
      />
    </ChartFormSheet>
  );
}
