import { mergeById } from '../collections';
import type { LocalDatabase } from '../local-database';
import type { OutboxItem } from '../outbox-item';
import { foldCorrections } from '../outbox/fold-corrections';
import type { SyncEnvironment } from '../sync-environment';
import { adoptHistory } from './history';
import type { PullPage, PushReply } from './messages';
import { selectBatch, toPushItem } from './select-batch';

/**
 * Pushes in batches until every item is acknowledged, rejected, blocked or waiting for one that is. Resolves
 * to the page in the last reply, if any, which the server read after it had applied every batch.
 */
export async function pushOutbox(
  database: LocalDatabase,
  environment: SyncEnvironment,
): Promise<PullPage | null> {
  const blockedItemIds = new Set<string>();
  let hasAppliedItem = false;
  let lastPage: PullPage | null = null;
  let batch = selectBatch(database.outbox.items, blockedItemIds);
  while (batch.length > 0) {
    const reply = await sendBatch(database, environment, batch);
    await database.runExclusive(() => storeResults(database, environment, reply));
    for (const result of reply.results) {
      if (result.outcome === 'blocked') blockedItemIds.add(result.id);
      if (result.outcome === 'applied') hasAppliedItem = true;
    }
    lastPage = reply.page;
    batch = selectBatch(database.outbox.items, blockedItemIds);
  }
  // A corrected create can be applied after the batch in which its dependents were blocked.
  return hasAppliedItem && blockedItemIds.size > 0 ? pushOutbox(database, environment) : lastPage;
}

async function sendBatch(
  database: LocalDatabase,
  { api, user }: SyncEnvironment,
  batch: OutboxItem[],
): Promise<PushReply> {
  try {
    return await api.pushItems({
      userId: user.id,
      historyId: database.historyId.value,
      items: batch.map(toPushItem),
      since: database.copy.state.cursor,
    });
  } catch (error) {
    await database.runExclusive(() => incrementAttempts(database, batch));
    throw error;
  }
}

function incrementAttempts({ outbox }: LocalDatabase, batch: OutboxItem[]): Promise<void> {
  const sentItemIds = new Set(batch.map((item) => item.id));
  return outbox.writeItems(
    outbox.items.map((item) => (sentItemIds.has(item.id) ? { ...item, attempts: item.attempts + 1 } : item)),
  );
}

/** Works on the current items and not on the batch, because the user may have saved during the request. */
async function storeResults(
  database: LocalDatabase,
  { createId }: SyncEnvironment,
  reply: PushReply,
): Promise<void> {
  const { outbox, conflicts } = database;
  const resultsByItemId = new Map(reply.results.map((result) => [result.id, result]));
  await adoptHistory(database, reply.historyId);

  const conflictItems = outbox.items.filter((item) => resultsByItemId.get(item.id)?.outcome === 'conflict');
  if (conflictItems.length > 0) await conflicts.writeValue(mergeById(conflicts.value, conflictItems));

  outbox.acknowledgeItems(
    reply.results.filter(({ outcome }) => outcome === 'applied' || outcome === 'conflict'),
  );

  const items = outbox.items.map((item) => {
    const { outcome, error = null } = resultsByItemId.get(item.id) ?? {};
    return outcome === 'blocked' || outcome === 'rejected' ? { ...item, state: outcome, error } : item;
  });
  await outbox.writeItems(foldCorrections(items, createId));
}
