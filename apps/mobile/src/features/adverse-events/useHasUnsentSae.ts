import { isActive } from '@graftline/clinical';

import { type Toxicity } from '@/sync/local-records';
import { isUnsent } from '@/sync/outbox-item';
import { useOutboxItems } from '@/sync/useOutboxItems';

/** The server mails the investigators when it receives a serious flag, so an unsent flag has alerted no one. */
export function useHasUnsentSae(toxicities: Toxicity[]): boolean {
  const seriousIds = new Set(
    toxicities.filter((toxicity) => isActive(toxicity) && toxicity.serious).map((toxicity) => toxicity.id),
  );
  return useOutboxItems().some(
    (item) => isUnsent(item) && item.payload.serious && seriousIds.has(item.recordId),
  );
}
