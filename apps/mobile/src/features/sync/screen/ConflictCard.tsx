import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getAuditHref } from '@/features/records/record-routes';
import type { OutboxItem } from '@/sync/outbox-item';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { Notice } from '@/ui/feedback/Notice';
import { Row } from '@/ui/Row';

import { ItemButton } from './ItemButton';
import { ItemCard } from './ItemCard';
import { useRecordContext } from './useRecordContext';
import { useStorageAction } from './useStorageAction';

export function ConflictCard({ item }: { item: OutboxItem }): ReactNode {
  const engine = useSyncEngine();
  const runStorageAction = useStorageAction();
  const { record, parentId } = useRecordContext(item);
  // The other phone's change to a score's toxicity, or to a dose's course, is in the parent's trail.
  const table = record && 'toxicityId' in record ? 'toxicities' : item.table;
  const auditHref = getAuditHref(item.patientId, { table, recordId: parentId ?? item.recordId });

  return (
    <ItemCard item={item}>
      <Notice
        icon="conflict"
        message={
          record?.status === 'struck'
            ? 'This record was also changed on another phone, and is struck. The audit trail keeps your change.'
            : 'This was also changed on another phone. The change that reached the server last applies, and the audit trail keeps both.'
        }
      />
      <Row isWrapping>
        <ItemButton label="Audit trail" onPress={() => router.navigate(auditHref)} />
        <ItemButton label="Dismiss" onPress={() => runStorageAction(engine.dismissConflict(item.id))} />
      </Row>
    </ItemCard>
  );
}
