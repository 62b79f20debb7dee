import { formatDateTime } from '@graftline/clinical';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ACTION_ICONS } from '@/features/records/describe/action-icons';
import { describeAction } from '@/features/records/describe/describe-action';
import { describeFieldChanges } from '@/features/records/describe/describe-field';
import { describeMilestone } from '@/features/records/describe/describe-milestone';
import { describeRecord } from '@/features/records/describe/describe-record';
import { FieldChangeLines } from '@/features/records/describe/FieldChangeLines';
import { getRecordHref } from '@/features/records/record-routes';
import type { OutboxItem } from '@/sync/outbox-item';
import { useSiteDirectory } from '@/sync/useSiteDirectory';
import { IconCircle } from '@/ui/IconCircle';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

import { useRecordContext } from './useRecordContext';

interface OutboxItemRowProps {
  item: OutboxItem;
  opensRecord?: boolean;
}

/** An outbox item in the user's words: what was done, to which record, and when. */
export function OutboxItemRow({ item, opensRecord = false }: OutboxItemRowProps): ReactNode {
  const directory = useSiteDirectory();
  const { record, parentId, patientLabel, term, ctcaeVersion } = useRecordContext(item);
  const isUpdate = item.action === 'update';
  const changes = isUpdate ? describeFieldChanges(item.previousValues, item.payload, directory) : [];
  const description = record && !isUpdate ? describeRecord(item.table, record, ctcaeVersion) : null;
  // The description of a patient or a toxicity already names it.
  const ownerNames = [
    (isUpdate || item.table !== 'toxicities') && term,
    (isUpdate || item.table !== 'patients') && patientLabel,
  ].filter(Boolean);

  return (
    <ListRow
      leading={<IconCircle icon={ACTION_ICONS[item.action]} />}
      title={
        (isUpdate && describeMilestone(item.previousValues, item.payload)) ||
        describeAction(item.table, item.action, changes)
      }
      subtitle={formatDateTime(item.recordedAt)}
      onPress={
        opensRecord && record ? () => router.navigate(getRecordHref({ ...item, parentId })) : undefined
      }
    >
      {description !== null && <Text variant="detail">{description}</Text>}
      <FieldChangeLines changes={changes} />
      {item.reason !== null && <Text variant="detail">Reason: {item.reason}</Text>}
      {ownerNames.length > 0 && <Text variant="meta">{ownerNames.join(' · ')}</Text>}
    </ListRow>
  );
}
