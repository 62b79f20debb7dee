import type { Edit } from './edits';
import type { PushResult } from './protocol/messages';

export interface OutboxItem extends Edit {
  /** The idempotency key: the server applies an id once. */
  id: string;
  /** Orders the outbox. The items of one user action share a position and a storage key. */
  position: number;
  recordedAt: string;
  /**
   * `blocked`: the server lacks a record that the item needs; it is sent again with each sync.
   * `rejected`: it is not sent again until the user acts.
   * `acknowledged`: the server has it, and no pull has stored the result yet.
   */
  state: 'pending' | 'blocked' | 'rejected' | 'acknowledged';
  /** The number of requests that carried the item and failed. */
  attempts: number;
  error: PushResult['error'];
  /** The server's time of acknowledgment. After a restore it tells the server the original order of edits. */
  firstAppliedAt: string | null;
}

export function isUnsent(item: OutboxItem): boolean {
  return item.state !== 'acknowledged';
}

export function isRejected(item: OutboxItem): boolean {
  return item.state === 'rejected';
}

export function resetToPending(item: OutboxItem): OutboxItem {
  return { ...item, state: 'pending', attempts: 0, error: null };
}

/** For an item whose content changes: the server answers an id that it knows without reading the item. */
export function reissueItem(item: OutboxItem, newItemId: string): OutboxItem {
  return { ...resetToPending(item), id: newItemId, firstAppliedAt: null };
}

export function getNextPosition(items: OutboxItem[]): number {
  return (items.at(-1)?.position ?? 0) + 1;
}
