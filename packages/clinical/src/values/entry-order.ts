import { type CalendarDate } from './calendar-date';

export interface OrderedEntry {
  status: 'active' | 'struck';
  /** Null until the server has stored the entry. */
  createdSequence: number | null;
}

const UNSENT_SEQUENCE = Number.MAX_SAFE_INTEGER;

export function isActive(entry: Pick<OrderedEntry, 'status'>): boolean {
  return entry.status === 'active';
}

/**
 * Returns a copy, struck entries included, ordered by clinical date and then by `createdSequence`. Unsent
 * entries follow the sent ones of their date, in their input order.
 */
export function sortOldestFirst<Entry extends OrderedEntry>(
  entries: readonly Entry[],
  getDate: (entry: Entry) => CalendarDate,
): Entry[] {
  if (entries.length < 2) return [...entries];
  return [...entries].sort((left, right) => {
    const leftDate = getDate(left);
    const rightDate = getDate(right);
    if (leftDate !== rightDate) return leftDate < rightDate ? -1 : 1;
    return (left.createdSequence ?? UNSENT_SEQUENCE) - (right.createdSequence ?? UNSENT_SEQUENCE);
  });
}

export function sortLatestFirst<Entry extends OrderedEntry>(
  entries: readonly Entry[],
  getDate: (entry: Entry) => CalendarDate,
): Entry[] {
  return sortOldestFirst(entries, getDate).reverse();
}

export function findLatestActive<Entry extends OrderedEntry>(
  entries: readonly Entry[],
  getDate: (entry: Entry) => CalendarDate,
): Entry | null {
  return sortOldestFirst(entries.filter(isActive), getDate).pop() ?? null;
}
