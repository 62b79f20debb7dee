import { summarizeChronicGvhd } from '@graftline/clinical';
import { type ReactNode } from 'react';

import { type PatientChart } from '@/sync/local-records';

import { AssessmentSegment } from './AssessmentSegment';
import { buildChronicView } from './chronic/chronic-view';

export function ChronicSegment({ chart }: { chart: PatientChart }): ReactNode {
  return (
    <AssessmentSegment
      patient={chart.patient}
      assessments={chart.chronicAssessments}
      summary={summarizeChronicGvhd(chart.chronicAssessments)}
      buildView={buildChronicView}
      table="chronicAssessments"
      emptyTitle="No chronic GVHD assessments"
      emptyMessage="Score eight organs to follow the NIH global severity over time."
    />
  );
}
