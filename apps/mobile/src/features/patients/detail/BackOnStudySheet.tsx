import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { assertNotStruck } from '@/features/records/forms/assert-not-struck';
import { ChartFormSheet } from '@/features/records/forms/ChartFormSheet';
import { useMrnCheck } from '@/features/records/forms/useMrnCheck';
import { formatPatientLabel } from '@/features/records/patient-label';
import { buildUpdateEdits } from '@/sync/edits';
import type { Patient } from '@/sync/local-records';
import { TextField } from '@/ui/form/TextField';

import { createBackOnStudySchema } from './study-status-schemas';

export function BackOnStudySheet({ patient, onClose }: { patient: Patient; onClose: () => void }): ReactNode {
  const [shownPatient] = useState(patient);
  const form = useForm({
    resolver: zodResolver(createBackOnStudySchema(useMrnCheck(patient))),
    defaultValues: { reason: '' },
  });

  return (
    <ChartFormSheet
      title="Put back on study"
      message={`${formatPatientLabel(patient)} returns to the main list. The audit trail keeps the off-study date and reason.`}
      form={form}
      buildEdits={({ reason }) => {
        assertNotStruck(patient, 'patient');
        return buildUpdateEdits(
          'patients',
          shownPatient,
          { offStudyDate: null, offStudyReason: null },
          reason,
        );
      }}
      submitLabel="Put back on study"
      successMessage="Back on study"
      onClose={onClose}
    >
      <TextField control={form.control} name="reason" label="Reason (optional)" />
    </ChartFormSheet>
  );
}
