import { formatDate, formatDateWithTransplantDay, isActive, sortLatestFirst } from '@graftline/clinical';
import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { StrikableRow } from '@/features/records/strike/StrikableRow';
import { useStrikeDescription } from '@/features/records/strike/useStrikeDescription';
import { type ScoreEntry } from '@/sync/local-records';
import { useMemberName } from '@/sync/useMemberName';
import { Button } from '@/ui/Button';
import { GradeTile } from '@/ui/GradeTile';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';

import { type EventSectionProps } from './event-props';

export function ScoreSection(props: EventSectionProps): ReactNode {
  const { patient, event, canEdit } = props;
  const scores = sortLatestFirst(event.scores, (score) => score.assessedOn);
  const openForm = (): void =>
    router.navigate(`/forms/grade?patientId=${patient.id}&toxicityId=${event.toxicity.id}`);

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

  return (
    <StrikableRow
      patient={patient}
      target={{
        table: 'scoreEntries',
        record: score,
        title: `${event.displayTerm}, grade ${grade}`,
        date: assessedOn,
        tile,
      }}
      strikeLabel={`Strike score: grade ${grade}, ${formatDate(assessedOn)}`}
      canEdit={canEdit}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<GradeTile {...tile} />}
        isStruck={isStruck}
        aria-label={`Grade ${grade}, ${title}, ${subtitle}`}
      />
    </StrikableRow>
  );
}
