import { type ReactNode } from 'react';

import { AssessmentDetail } from '@/features/gvhd/AssessmentDetail';
import { ChartLoader } from '@/features/records/ChartLoader';

import { CHRONIC_TITLE, buildChronicView } from './chronic-view';

export function ChronicDetailScreen(): ReactNode {
  return (
    <ChartLoader title={CHRONIC_TITLE}>
      {(chart) => (
        <AssessmentDetail
          title={CHRONIC_TITLE}
          organsHeading="Organ scores"
          chart={chart}
          assessments={chart.chronicAssessments}
          buildView={buildChronicView}
        />
      )}
    </ChartLoader>
  );
}
