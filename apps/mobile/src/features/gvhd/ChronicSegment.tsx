import { summarizeChronicGvhd } from '@graftline/clinical';
import { type ReactElement } from 'react';

import { type PatientChart } from '@/sync/local-records';

import { buildChronicView } from './chronic/chronic-view';
import { AssessmentSegment } from './AssessmentSegment';

export function ChronicSegment({ chart }: { chart: PatientChart }): ReactElement {
  return (
    <AssessmentSegment
      patient={chart.patient}
      assessments={chart.chronicAssessments}
      summary={summarizeChronicGvhd(chart.chronicAssessments)}
      buildView={buildChronicView}
      formPath="/forms/chronic-assessment"
      emptyTitle="No chronic GVHD assessments"
      emptyMessage="Score eight organs to follow the NIH global severity over time."
    />
  );
}
