import { formatCount } from '@graftline/clinical';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { describeRejection } from '@/features/records/describe/describe-rejection';
import { findCorrectionFormHref, findRejectedDateField } from '@/features/sync/corrections';
import { useCurrentMember } from '@/session/useCurrentMember';
import { findDependents } from '@/sync/outbox/find-dependents';
import { canMoveEntries } from '@/sync/outbox/move-entries';
import { useOutboxItems } from '@/sync/useOutboxItems';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/feedback/Notice';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import type { ItemCardProps } from './item-sheet';
import { ItemButton } from './ItemButton';
import { ItemCard } from './ItemCard';
import { useStorageAction } from './useStorageAction';

export function RejectedItemCard({ item, onOpenSheet }: ItemCardProps): ReactNode {
  const engine = useSyncEngine();
  const items = useOutboxItems();
  const { canWrite } = useCurrentMember();
  const runStorageAction = useStorageAction();
  const dependentCount = findDependents(items, [item]).length;
  const hasRejectedDate = findRejectedDateField(item) !== null;
  const formHref = findCorrectionFormHref(item);

  function openCorrection(): void {
    if (hasRejectedDate) onOpenSheet('correctDate', item);
    else if (formHref !== null) router.navigate(formHref);
  }

  return (
    <ItemCard item={item}>
      <Notice tone="error" message={describeRejection(item)} />
      {dependentCount > 0 && (
        <Text variant="meta">
          {formatCount(dependentCount, 'later change waits', 'later changes wait')} for this one.
        </Text>
      )}
      {canWrite && canMoveEntries(items, item) && (
        <Button
          isCompact
          variant="tonal"
          icon="move"
          label="Move to another patient"
          onPress={() => onOpenSheet('moveEntries', item)}
        />
      )}
      <Row isWrapping>
        {canWrite && (hasRejectedDate || formHref !== null) && (
          <ItemButton label="Correct" onPress={openCorrection} />
        )}
        {canWrite && (
          <ItemButton
            label="Retry"
            onPress={() => runStorageAction(engine.retryItem(item.id), 'Sending again')}
          />
        )}
        <ItemButton label="Discard" onPress={() => onOpenSheet('discard', item)} />
      </Row>
    </ItemCard>
  );
}
