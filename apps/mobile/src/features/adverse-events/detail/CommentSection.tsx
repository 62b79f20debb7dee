import { formatDateTime, isActive } from '@graftline/clinical';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { StrikableRow } from '@/features/records/strike/StrikableRow';
import { useStrikeDescription } from '@/features/records/strike/useStrikeDescription';
import { type Comment } from '@/sync/local-records';
import { useMemberName } from '@/sync/useMemberName';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

import { CommentSheet } from './CommentSheet';
import { type EventSectionProps } from './event-props';

export function CommentSection(props: EventSectionProps): ReactNode {
  const { patient, event, canEdit } = props;
  const [isWriting, setIsWriting] = useState(false);
  const latestFirst = [...event.comments].reverse();
  const addButton = (
    <Button
      label="Comment"
      aria-label="Add comment"
      icon="add"
      variant="tonal"
      isCompact
      onPress={() => setIsWriting(true)}
    />
  );

  return (
    <>
      <SectionHeader title="Comments" action={canEdit && addButton} />
      {latestFirst.length === 0 ? (
        <Text variant="meta">No comments yet.</Text>
      ) : (
        <ListGroup>
          {latestFirst.map((comment) => (
            <CommentRow key={comment.id} {...props} comment={comment} />
          ))}
        </ListGroup>
      )}
      {isWriting && <CommentSheet patient={patient} event={event} onClose={() => setIsWriting(false)} />}
    </>
  );
}

function CommentRow({ patient, canEdit, comment }: EventSectionProps & { comment: Comment }): ReactNode {
  const getMemberName = useMemberName();
  const describeStrike = useStrikeDescription();
  const isStruck = !isActive(comment);
  const byline = `${getMemberName(comment.createdBy)} · ${formatDateTime(comment.createdAt)}`;

  return (
    <StrikableRow
      patient={patient}
      target={{ table: 'comments', record: comment, title: comment.text }}
      strikeLabel={`Strike comment: ${byline}`}
      canEdit={canEdit}
    >
      <View accessible style={{ gap: spacing.xs, paddingVertical: spacing.md }}>
        <Text isStruck={isStruck}>{comment.text}</Text>
        <Text variant="meta">{byline}</Text>
        {isStruck && <Text variant="meta">{describeStrike(comment)}</Text>}
      </View>
    </StrikableRow>
  );
}
