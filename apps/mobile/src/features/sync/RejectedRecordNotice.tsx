import type { ReactNode } from 'react';

import { isRejected } from '@/sync/outbox-item';
import { useOutboxItems } from '@/sync/useOutboxItems';
import { Notice } from '@/ui/Notice';

import { describeRejection } from './describe-rejection';
import { REVIEW_ACTION } from './review-action';

/** Gives the reason for the first rejected change to any of `recordIds`. */
export function RejectedRecordNotice({ recordIds }: { recordIds: string[] }): ReactNode {
  const rejectedItem = useOutboxItems().find((item) => isRejected(item) && recordIds.includes(item.recordId));
  if (rejectedItem === undefined) return null;
  return (
    <Notice
      tone="error"
      message={`Not accepted. ${describeRejection(rejectedItem)}`}
      action={REVIEW_ACTION}
    />
  );
}
