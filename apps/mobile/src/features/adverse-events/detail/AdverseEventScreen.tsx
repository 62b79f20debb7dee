import { isActive } from '@graftline/clinical';
import { type ReactNode } from 'react';

import { type AdverseEvent } from '@/features/adverse-events/adverse-event';
import { AdverseEventLoader } from '@/features/adverse-events/AdverseEventLoader';
import { ChartLoader } from '@/features/records/ChartLoader';
import { RecordDetailScreen } from '@/features/records/RecordDetailScreen';
import { type StrikeTarget } from '@/features/records/strike/strike-target';
import { useCanEdit } from '@/features/records/useCanEdit';
import { type PatientChart } from '@/sync/local-records';

import { AttributionConfirmation } from './AttributionConfirmation';
import { CommentSection } from './CommentSection';
import { InconsistencyNotices } from './InconsistencyNotices';
import { ScoreSection } from './ScoreSection';
import { SeriousEventCard } from './SeriousEventCard';
import { SignatureNotice } from './SignatureNotice';
import { SignatureSection } from './SignatureSection';
import { SummaryCard } from './SummaryCard';

const TITLE = 'Adverse event';

export function AdverseEventScreen(): ReactNode {
  return (
    <ChartLoader title={TITLE}>
      {(chart) => (
        <AdverseEventLoader chart={chart}>
          {(event) => <AdverseEventDetail chart={chart} event={event} />}
        </AdverseEventLoader>
      )}
    </ChartLoader>
  );
}

function AdverseEventDetail({ chart, event }: { chart: PatientChart; event: AdverseEvent }): ReactNode {
  const { toxicity, scores, comments, displayTerm, latestGrade } = event;
  const canEdit = useCanEdit(chart.patient) && isActive(toxicity);
  const sectionProps = { patient: chart.patient, event, canEdit };
  const target: StrikeTarget = {
    table: 'toxicities',
    record: toxicity,
    title: displayTerm,
    date: toxicity.onsetDate,
    tile: { label: latestGrade ?? '–', severity: latestGrade },
  };

  return (
    <RecordDetailScreen
      title={TITLE}
      chart={chart}
      target={target}
      relatedRecordIds={[...scores, ...comments].map((record) => record.id)}
    >
      <SummaryCard {...sectionProps} />
      {isActive(toxicity) && <InconsistencyNotices event={event} />}
      {toxicity.serious && <SeriousEventCard {...sectionProps} />}
      <AttributionConfirmation {...sectionProps} />
      <SignatureNotice chart={chart} event={event} />
      <ScoreSection {...sectionProps} />
      <CommentSection {...sectionProps} />
      <SignatureSection chart={chart} event={event} />
    </RecordDetailScreen>
  );
}
