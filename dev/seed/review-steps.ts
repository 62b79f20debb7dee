import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/api-types';
import type { PushItem } from '@/sync/protocol/messages';

import { TEST_PASSWORD } from '../test-logins';
import type { TestMember } from './test-site';

interface ToxicityChange {
  /** What the member saw. The server reports a conflict if it holds other values. */
  previousValues: Schemas['ToxicityUpdate'];
  payload: Schemas['ToxicityUpdate'];
  reason?: string;
}

/** Rejects unless the server stores the update, with or without a conflict. */
export async function updateToxicity(
  member: TestMember,
  toxicityId: string,
  change: ToxicityChange,
): Promise<void> {
  const item: PushItem = {
    id: randomUUID(),
    table: 'toxicities',
    action: 'update',
    recordId: toxicityId,
    version: 1,
    recordedAt: new Date().toISOString(),
    reason: null,
    ...change,
  };
  const { results } = await member.api.post('/sync', {
    body: { userId: member.id, historyId: null, items: [item] },
  });
  const failure = results.find(({ outcome }) => outcome === 'rejected' || outcome === 'blocked');
  if (failure) throw new Error(`The update was not stored: ${JSON.stringify(failure)}`);
}

/** Signs the toxicities as the server holds them now. */
export async function signToxicities(investigator: TestMember, toxicityIds: string[]): Promise<void> {
  const { historyId, siteSequence } = await investigator.api.get('/sync', { query: { since: 0 } });
  const toxicities = toxicityIds.map((toxicityId) => ({ toxicityId, shownSequence: siteSequence }));
  await investigator.api.post('/signatures', { body: { password: TEST_PASSWORD, historyId, toxicities } });
}
