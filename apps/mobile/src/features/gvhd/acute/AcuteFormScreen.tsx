import { type ReactNode } from 'react';

import { ChartFormLoader } from '@/features/records/forms/ChartFormLoader';
import { useStudy } from '@/features/records/useStudy';
import { type PatientChart } from '@/sync/local-records';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { DetailScreen } from '@/ui/screens/DetailScreen';

import { ACUTE_TITLE } from './acute-view';
import { AcuteForm } from './AcuteForm';

export function AcuteFormScreen(): ReactNode {
  return <ChartFormLoader title={ACUTE_TITLE}>{(chart) => <CriteriaLoader chart={chart} />}</ChartFormLoader>;
}

/** A patient can arrive before their study, and assuming Seattle would grade a MAGIC study wrongly. */
function CriteriaLoader({ chart }: { chart: PatientChart }): ReactNode {
  const study = useStudy(chart.patient);
  if (study !== undefined) return <AcuteForm chart={chart} criteria={study.acuteCriteria} />;

  return (
    <DetailScreen title={ACUTE_TITLE} backIcon="close">
      <EmptyState
        icon="sync"
        title="Waiting for the study"
        message="The study sets the grading criteria. The form opens once this phone has synced."
      />
    </DetailScreen>
  );
}
