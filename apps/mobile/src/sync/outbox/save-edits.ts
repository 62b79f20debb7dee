import { isSameJson } from '../collections';
import { listChangedFields, type Edit } from '../edits';
import type { LocalDatabase } from '../local-database';
import { getNextPosition, type OutboxItem } from '../outbox-item';
import type { SyncEnvironment } from '../sync-environment';
import { foldCorrections } from './fold-corrections';

/** Appends one user action's edits to the outbox in one atomic write, unless they are already saved. */
export async function saveEdits(
  database: LocalDatabase,
  { createId, getTime }: SyncEnvironment,
  edits: Edit[],
): Promise<void> {
  const { items } = database.outbox;
  const position = getNextPosition(items);
  const recordedAt = new Date(getTime()).toISOString();
  const newItems: OutboxItem[] = [];
  for (const edit of edits) {
    const isRepeated =
      edit.action === 'create' ? await isRepeatedCreate(database, edit) : isRepeatedChange(items, edit);
    if (isRepeated) continue;
    newItems.push({
      ...edit,
      id: createId(),
      position,
      recordedAt,
      state: 'pending',
      attempts: 0,
      error: null,
      firstAppliedAt: null,
    });
  }
  await database.outbox.writeItems(foldCorrections([...items, ...newItems], createId));
}

/** Throws if the record exists with other values, because skipping the edit would lose them. */
async function isRepeatedCreate(database: LocalDatabase, edit: Edit): Promise<boolean> {
  const confirmedRecords = await database.copy.readRecords(edit.patientId);
  const savedValues =
    database.outbox.items.find((item) => item.recordId === edit.recordId && item.action === 'create')
      ?.payload ?? confirmedRecords[edit.table].find((record) => record.id === edit.recordId);
  if (savedValues === undefined) return false;
  if (listChangedFields(savedValues, edit.payload).length > 0) {
    throw new Error(`recordId ${edit.recordId} is already used by a record with other values`);
  }
  return true;
}

/** Only the latest action counts: a later one can change the record through another, as a stop date does. */
function isRepeatedChange(items: OutboxItem[], edit: Edit): boolean {
  const lastItem = items.filter((item) => item.recordId === edit.recordId).at(-1);
  return (
    lastItem?.action === edit.action &&
    lastItem.position === items.at(-1)?.position &&
    lastItem.reason === edit.reason &&
    isSameJson(lastItem.payload, edit.payload)
  );
}
