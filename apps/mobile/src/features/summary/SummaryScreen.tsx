import type { ReactNode } from 'react';

import { FirstSyncGate } from '@/features/documents/FirstSyncGate';
import { ChartLoader } from '@/features/records/ChartLoader';
import { useStudy } from '@/features/records/useStudy';
import { MissingStudyScreen } from '@/features/studies/MissingStudyScreen';
import type { Patient } from '@/sync/local-records';

import { SUMMARY_TITLE, SummaryForm } from './SummaryForm';

/** Open to a monitor and for a struck patient too, because a summary changes no record. */
export function SummaryScreen(): ReactNode {
  return (
    <FirstSyncGate title={SUMMARY_TITLE}>
      <ChartLoader title={SUMMARY_TITLE}>{({ patient }) => <PatientSummary patient={patient} />}</ChartLoader>
    </FirstSyncGate>
  );
}

function PatientSummary({ patient }: { patient: Patient }): ReactNode {
  const study = useStudy(patient);
  if (study === undefined) return <MissingStudyScreen title={SUMMARY_TITLE} />;
  return <SummaryForm key={patient.id} patient={patient} study={study} />;
}
