import { summarizeAcuteGvhd } from '@graftline/clinical';
import { type ReactNode } from 'react';

import { type PatientChart } from '@/sync/local-records';

import { buildAcuteView } from './acute/acute-view';
import { AssessmentSegment } from './AssessmentSegment';

export function AcuteSegment({ chart }: { chart: PatientChart }): ReactNode {
  return (
    <AssessmentSegment
      patient={chart.patient}
      assessments={chart.acuteAssessments}
      summary={summarizeAcuteGvhd(chart.acuteAssessments)}
      buildView={buildAcuteView}
      table="acuteAssessments"
      emptyTitle="No acute GVHD assessments"
      emptyMessage="Stage the skin, liver and GI tract to follow the overall grade over time."
    />
  );
}
