import { type ReactElement } from 'react';

import { ChartLoader } from '@/features/records/ChartLoader';

import { AssessmentDetail } from '../AssessmentDetail';
import { ACUTE_TITLE, buildAcuteView } from './acute-view';

export function AcuteDetailScreen(): ReactElement {
  return (
    <ChartLoader title={ACUTE_TITLE}>
      {(chart) => (
        <AssessmentDetail
          title={ACUTE_TITLE}
          organsHeading="Organ stages"
          chart={chart}
          assessments={chart.acuteAssessments}
          buildView={buildAcuteView}
        />
      )}
    </ChartLoader>
  );
}
