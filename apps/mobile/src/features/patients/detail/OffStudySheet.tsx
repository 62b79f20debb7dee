import { toCalendarDate } from '@graftline/clinical';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ChartFormSheet } from '@/features/records/forms/ChartFormSheet';
import { useMrnCheck } from '@/features/records/forms/useMrnCheck';
import { formatPatientLabel } from '@/features/records/patient-label';
import { buildUpdateEdits } from '@/sync/edits';
import type { Patient } from '@/sync/local-records';
import { DateField } from '@/ui/form/DateField';
import { SuggestedTextField } from '@/ui/form/SuggestedTextField';

import { createOffStudySchema } from './study-status-schemas';

const SUGGESTED_REASONS = ['Completed study', 'Withdrew consent', 'Relapse', 'Lost to follow-up', 'Death'];

export function OffStudySheet({ patient, onClose }: { patient: Patient; onClose: () => void }): ReactNode {
  const [shownPatient] = useState(patient);
  const isCorrection = shownPatient.offStudyDate !== null;
  const form = useForm({
    resolver: zodResolver(createOffStudySchema(useMrnCheck(patient))),
    defaultValues: {
      offStudyDate: patient.offStudyDate ?? toCalendarDate(new Date()),
      offStudyReason: patient.offStudyReason ?? '',
    },
  });

  return (
    <ChartFormSheet
      title={isCorrection ? 'Off-study details' : 'Take off study'}
      message={`${formatPatientLabel(patient)} is listed under Off study and keeps every record.`}
      form={form}
      buildEdits={(fields) => buildUpdateEdits('patients', shownPatient, fields)}
      submitLabel={isCorrection ? 'Save details' : 'Take off study'}
      successMessage={isCorrection ? 'Details saved' : 'Taken off study'}
      onClose={onClose}
    >
      <DateField control={form.control} name="offStudyDate" label="Off-study date" />
      <SuggestedTextField
        control={form.control}
        name="offStudyReason"
        label="Reason"
        suggestions={SUGGESTED_REASONS}
      />
    </ChartFormSheet>
  );
}
