import type { ReactNode } from 'react';

import { describeRejection } from '@/features/records/describe/describe-rejection';
import { isRejected } from '@/sync/outbox-item';
import { useOutboxItems } from '@/sync/useOutboxItems';
import { Notice } from '@/ui/feedback/Notice';

import { OPEN_SYNC_ACTION } from './open-sync-action';

/** Gives the reason for the first rejected change to any of `recordIds`. */
export function RejectedRecordNotice({ recordIds }: { recordIds: string[] }): ReactNode {
  const rejectedItem = useOutboxItems().find((item) => isRejected(item) && recordIds.includes(item.recordId));
  if (rejectedItem === undefined) return null;
  return (
    <Notice
      tone="error"
      message={`Not accepted. ${describeRejection(rejectedItem)}`}
      action={OPEN_SYNC_ACTION}
    />
  );
}
