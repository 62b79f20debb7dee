import type { MissingRecord } from '@/sync/local-copy/missing-records';
import { isRejected, isUnsent, type OutboxItem } from '@/sync/outbox-item';
import { findDependents } from '@/sync/outbox/find-dependents';

export type SyncRow = { key: string } & (
  | { type: 'header'; title: string; count: number }
  | { type: 'rejected' | 'conflict'; item: OutboxItem }
  | { type: 'waiting'; item: OutboxItem; dependsOnRejectedItem: boolean }
  | { type: 'restoreNotice' }
  | { type: 'missing'; missingRecord: MissingRecord }
);

/** The list of Settings › Sync, with what needs the user first. */
export function buildSyncRows(
  items: OutboxItem[],
  conflicts: OutboxItem[],
  missingRecords: MissingRecord[],
): SyncRow[] {
  const rejectedItems = items.filter(isRejected);
  const dependents = new Set(findDependents(items, rejectedItems));
  const waitingItems = items.filter((item) => isUnsent(item) && !isRejected(item));
  return [
    ...buildSection(
      'Not accepted',
      rejectedItems.map((item) => ({ type: 'rejected', key: item.id, item })),
    ),
    ...buildSection(
      'Missing after a restore',
      missingRecords.map((missingRecord) => ({
        type: 'missing',
        key: missingRecord.record.id,
        missingRecord,
      })),
      [{ type: 'restoreNotice', key: 'restoreNotice' }],
    ),
    ...buildSection(
      'Changed on two phones',
      conflicts.map((item) => ({ type: 'conflict', key: `conflict:${item.id}`, item })),
    ),
    ...buildSection(
      'Waiting to sync',
      waitingItems.map((item) => ({
        type: 'waiting',
        key: item.id,
        item,
        dependsOnRejectedItem: dependents.has(item),
      })),
    ),
  ];
}

function buildSection(title: string, rows: SyncRow[], introductionRows: SyncRow[] = []): SyncRow[] {
  if (rows.length === 0) return [];
  return [{ type: 'header', key: title, title, count: rows.length }, ...introductionRows, ...rows];
}
