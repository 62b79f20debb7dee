import { type ReactNode } from 'react';

import { AssessmentDetail } from '@/features/gvhd/AssessmentDetail';
import { ChartLoader } from '@/features/records/ChartLoader';

import { ACUTE_TITLE, buildAcuteView } from './acute-view';

export function AcuteDetailScreen(): ReactNode {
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
