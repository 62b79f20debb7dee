import { formatDate, formatDateWithTransplantDay, isActive, sortLatestFirst } from '@graftline/clinical';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { canReplaceScore } from '@/features/adverse-events/forms/new-grade-form';
import { StrikableRow } from '@/features/records/strike/StrikableRow';
import { useStrikeDescription } from '@/features/records/strike/useStrikeDescription';
import { type ScoreEntry, type Toxicity } from '@/sync/local-records';
import { useMemberName } from '@/sync/useMemberName';
import { Button } from '@/ui/Button';
import { GradeTile } from '@/ui/GradeTile';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

import { type EventSectionProps } from './event-props';
import { findStrikeSideEffect } from './fatal-score-strike';

function getGradeFormHref({ id, patientId }: Toxicity): string {
  return `/forms/grade?patientId=${patientId}&toxicityId=${id}`;
}

export function ScoreSection(props: EventSectionProps): ReactNode {
  const { event, canEdit } = props;
  const scores = sortLatestFirst(event.scores, (score) => score.assessedOn);
  const openForm = (): void => router.navigate(getGradeFormHref(event.toxicity));

  return (
    <>
      <SectionHeader
        title="Scores"
        action={
          canEdit && <Button label="New grade" icon="add" variant="tonal" isCompact onPress={openForm} />
        }
      />
      {scores.length === 0 ? (
        <Text variant="meta">No scores yet.</Text>
      ) : (
        <ListGroup>
          {scores.map((score) => (
            <ScoreRow key={score.id} {...props} score={score} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

function ScoreRow({ patient, event, canEdit, score }: EventSectionProps & { score: ScoreEntry }): ReactNode {
  const { grade, assessedOn } = score;
  const getMemberName = useMemberName();
  const describeStrike = useStrikeDescription();
  const isStruck = !isActive(score);
  const tile = { label: grade, severity: isStruck ? null : grade };
  const title = formatDateWithTransplantDay(assessedOn, patient.transplantDate);
  const subtitle = isStruck ? describeStrike(score) : getMemberName(score.createdBy);
  const replaceButton = canEdit && canReplaceScore(event, score) && (
    <View style={{ marginRight: spacing.sm }}>
      <Button
        label="Replace"
        aria-label={`Replace score of ${formatDate(assessedOn)}`}
        variant="text"
        isCompact
        onPress={() => router.navigate(`${getGradeFormHref(event.toxicity)}&assessedOn=${assessedOn}`)}
      />
    </View>
  );

  return (
    <StrikableRow
      patient={patient}
      target={{
        table: 'scoreEntries',
        record: score,
        title: `${event.displayTerm}, grade ${grade}`,
        date: assessedOn,
        tile,
        sideEffect: findStrikeSideEffect(event, score),
      }}
      strikeLabel={`Strike score: grade ${grade}, ${formatDate(assessedOn)}`}
      canEdit={canEdit}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<GradeTile {...tile} />}
        action={replaceButton}
        isStruck={isStruck}
        aria-label={`Grade ${grade}, ${title}, ${subtitle}`}
      />
    </StrikableRow>
  );
}
