import { describeErrorCode } from '@/api/error-messages';
import type { OutboxItem } from '@/sync/outbox-item';

export function describeRejection({ error }: OutboxItem): string {
  return describeErrorCode(error?.code ?? 'invalid_value');
}
