import type { Schemas } from '@/api/api-types';
import type { PushItem } from '@/sync/protocol/messages';

import { applyItem } from './apply-item';
import { SITE, STUDY, USERS } from './fixed-site';
import type { SiteData } from './site-data';

export type ItemValidator = (item: PushItem) => Schemas['ItemError'] | null;

const MEMBERS = Object.values(USERS).map(({ id, displayName, role }) => ({
  id,
  displayName,
  role,
  isActive: true,
  sequence: STUDY.sequence,
}));

export function pushItems(
  data: SiteData,
  { userId, items }: Schemas['PushRequest'],
  validateItem?: ItemValidator,
): Omit<Schemas['PushReply'], 'page'> {
  const serverTime = new Date().toISOString();
  const failedRecordIds = new Set<string>();

  function processItem(item: PushItem): Schemas['ItemResult'] {
    const blockedResult = { id: item.id, outcome: 'blocked', error: null, firstAppliedAt: null } as const;
    if (failedRecordIds.has(item.recordId)) return blockedResult;
    const error = validateItem?.(item);
    if (error) return { ...blockedResult, outcome: 'rejected', error };
    const outcome = applyItem(data, item, userId);
    return outcome === 'blocked'
      ? blockedResult
      : { id: item.id, outcome, error: null, firstAppliedAt: serverTime };
  }

  const results = [];
  for (const item of items) {
    const result = data.resultsByItemId.get(item.id) ?? processItem(item);
    if (result.firstAppliedAt === null) failedRecordIds.add(item.recordId);
    else data.resultsByItemId.set(item.id, result);
    results.push(result);
  }
  return { historyId: data.historyId, serverTime, results };
}

export function pullPage(data: SiteData, since: number, pageSize = Infinity): Schemas['PullPage'] {
  const cursor = Math.min(since + pageSize, data.sequence);
  const isInPage = ({ sequence }: { sequence: number }): boolean => sequence > since && sequence <= cursor;
  const recordsByTable = Object.entries(data.tables).map(([table, records]) => [
    table,
    [...records.values()].filter(isInPage),
  ]);

  return {
    historyId: data.historyId,
    serverTime: new Date().toISOString(),
    since,
    cursor,
    siteSequence: data.sequence,
    hasMore: cursor < data.sequence,
    site: SITE,
    studies: [STUDY].filter(isInPage),
    members: MEMBERS.filter(isInPage),
    records: Object.fromEntries(recordsByTable),
  };
}
