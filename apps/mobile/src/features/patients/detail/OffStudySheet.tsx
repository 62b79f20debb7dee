import { formatCount, isOpenToxicity, toCalendarDate } from '@graftline/clinical';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { assertNotStruck } from '@/features/records/forms/assert-not-struck';
import { ChartFormSheet } from '@/features/records/forms/ChartFormSheet';
import { useMrnCheck } from '@/features/records/forms/useMrnCheck';
import { formatPatientLabel } from '@/features/records/patient-label';
import { buildUpdateEdits } from '@/sync/edits';
import type { Patient } from '@/sync/local-records';
import { usePatientChart } from '@/sync/usePatientChart';
import { Notice } from '@/ui/feedback/Notice';
import { DateField } from '@/ui/form/DateField';
import { SuggestedTextField } from '@/ui/form/SuggestedTextField';

import { createOffStudySchema } from './study-status-schemas';

const SUGGESTED_REASONS = ['Completed study', 'Withdrew consent', 'Relapse', 'Lost to follow-up', 'Death'];

export function OffStudySheet({ patient, onClose }: { patient: Patient; onClose: () => void }): ReactNode {
  const [shownPatient] = useState(patient);
  const openEventCount = usePatientChart(patient.id).data?.toxicities.filter(isOpenToxicity).length ?? 0;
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
      message={`${formatPatientLabel(patient)} will be listed under Off study and keeps every record.`}
      form={form}
      buildEdits={(fields) => {
        assertNotStruck(patient, 'patient');
        return buildUpdateEdits('patients', shownPatient, fields);
      }}
      submitLabel={isCorrection ? 'Save details' : 'Take off study'}
      successMessage={isCorrection ? 'Details saved' : 'Taken off study'}
      onClose={onClose}
    >
      {openEventCount > 0 && (
        <Notice
          message={`${formatCount(openEventCount, 'adverse event stays', 'adverse events stay')} open until marked resolved. Record a death from an event as grade 5.`}
        />
      )}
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
