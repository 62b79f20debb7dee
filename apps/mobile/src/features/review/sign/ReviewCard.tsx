import {
  formatDate,
  formatDateTime,
  formatGrade,
  isActive,
  SERIOUS_CRITERION_LABELS,
  sortOldestFirst,
} from '@graftline/clinical';
import type { ReactNode } from 'react';

import { listEventFacts } from '@/features/adverse-events/detail/event-facts';
import { InconsistencyNotices } from '@/features/adverse-events/detail/InconsistencyNotices';
import { formatPatientLabel } from '@/features/records/patient-label';
import type { ReviewEvent } from '@/features/review/review-event';
import type { ScoreEntry, Toxicity } from '@/sync/local-records';
import { Card } from '@/ui/Card';
import { CardHeader } from '@/ui/CardHeader';
import { Column } from '@/ui/Column';
import { Divider } from '@/ui/Divider';
import { Notice } from '@/ui/feedback/Notice';
import { Checkbox } from '@/ui/inputs/Checkbox';
import { SeverityBadge } from '@/ui/SeverityBadge';
import { Span } from '@/ui/Span';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';
import { ValueGrid, type ValueGridItem } from '@/ui/ValueGrid';

interface ReviewCardProps {
  event: ReviewEvent;
  hasChangedDuringReview: boolean;
  isSelected: boolean;
  onSelect: (isSelected: boolean) => void;
  onReload: () => void;
}

/** Shows every value that a signature covers. */
export function ReviewCard({
  event,
  hasChangedDuringReview,
  isSelected,
  onSelect,
  onReload,
}: ReviewCardProps): ReactNode {
  const { patient, toxicity, scores, displayTerm, latestGrade } = event;
  const subtitleParts = [
    formatPatientLabel(patient),
    toxicity.verbatimTerm !== null && event.term?.term,
    event.signatureState === 'changed' && 'Changed since signing',
  ];

  return (
    <Card severity={latestGrade} style={{ gap: spacing.md }}>
      <CardHeader
        title={displayTerm}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        trailing={<SeverityBadge label={formatGrade(latestGrade)} severity={latestGrade} />}
      />
      {hasChangedDuringReview && <Notice icon="edit" message="Changed during your review" />}
      <ValueGrid items={[...listEventFacts(event), ...listSeriousnessFacts(toxicity)]} />
      <Column gap={2}>
        <Text variant="label">Scores</Text>
        {sortOldestFirst(scores, (score) => score.assessedOn).map((score) => (
          <ScoreLine key={score.id} score={score} />
        ))}
      </Column>
      <InconsistencyNotices event={event} />
      {event.shownSequence === null ? (
        <Notice
          icon="pending"
          message="This event cannot be signed until its changes have synced."
          action={{ label: 'Sync', onPress: onReload }}
        />
      ) : (
        <Column gap={spacing.xs}>
          <Divider />
          <Checkbox
            label="Sign this event"
            aria-label={`Sign this event: ${displayTerm}, ${patient.subjectId}`}
            isChecked={isSelected}
            onChange={onSelect}
          />
        </Column>
      )}
    </Card>
  );
}

function listSeriousnessFacts({ serious, seriousCriteria, awareAt, reportedAt }: Toxicity): ValueGridItem[] {
  if (!serious) return [{ label: 'Serious', value: 'No' }];
  const criteria = seriousCriteria.map((criterion) => SERIOUS_CRITERION_LABELS[criterion]);

  return [
    { label: 'Serious', value: ['Yes', ...criteria].join(' · ') },
    ...(awareAt === null ? [] : [{ label: 'Site became aware', value: formatDateTime(awareAt) }]),
    { label: 'Reported', value: reportedAt === null ? 'Not yet' : formatDateTime(reportedAt) },
  ];
}

function ScoreLine({ score }: { score: ScoreEntry }): ReactNode {
  const isStruck = !isActive(score);
  return (
    <Text variant="detail" color={isStruck ? 'textSecondary' : 'text'}>
      <Span isStruck={isStruck}>
        <Span isBold>{formatGrade(score.grade)}</Span> · {formatDate(score.assessedOn)}
      </Span>
      {isStruck && ` (struck: ${score.struckReason})`}
    </Text>
  );
}
