import { type ReactElement } from 'react';

import { ChartLoader } from '@/features/records/ChartLoader';

import { AssessmentDetail } from '../AssessmentDetail';
import { CHRONIC_TITLE, buildChronicView } from './chronic-view';

export function ChronicDetailScreen(): ReactElement {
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
