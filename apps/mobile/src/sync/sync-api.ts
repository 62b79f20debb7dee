import type { ApiClient } from '@/api/api-client';
import { ConnectionError } from '@/api/api-errors';

import type { PullPage, PushReply, PushRequest } from './protocol/messages';

/** A full batch or page needs longer than the client's default on a slow connection. */
const SYNC_TIMEOUT_MS = 30_000;

/** Both calls reject unless the reply is our API's answer to the request. */
export interface SyncApi {
  pushItems(request: PushRequest): Promise<PushReply>;
  pullPage(since: number, historyId: string | null): Promise<PullPage>;
}

/** The client refuses a reply that is not JSON; the checks here refuse JSON from a proxy or a login page. */
export function createSyncApi(client: ApiClient): SyncApi {
  return {
    async pushItems(request) {
      const reply = await client.post('/sync', { body: request, timeoutMs: SYNC_TIMEOUT_MS });
      if (!isReplyTo(request, reply)) throw new ConnectionError('unexpectedReply');
      return reply;
    },
    async pullPage(since, historyId) {
      const page = await client.get('/sync', { query: { since, historyId }, timeoutMs: SYNC_TIMEOUT_MS });
      if (!isPageAfter(since, page)) throw new ConnectionError('unexpectedReply');
      return page;
    },
  };
}

function isReplyTo(request: PushRequest, reply: Partial<PushReply> | null): boolean {
  return (
    typeof reply?.historyId === 'string' &&
    request.items.every((item, index) => reply.results?.[index]?.id === item.id)
  );
}

function isPageAfter(since: number, page: Partial<PullPage> | null): boolean {
  return typeof page?.historyId === 'string' && page.since === since;
}
