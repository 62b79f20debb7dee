import type { CalendarDate } from '@graftline/clinical';

import type { ListSection } from '@/ui/screens/SectionedList';

import type { AuditEntry } from './audit-entry';
import { getRecordedDate } from './entry-times';

/**
 * Groups adjacent entries by their recorded date. The order stays the server's, which no phone's clock can
 * alter, so a date can repeat after a phone has synced late.
 */
export function groupEntriesByDay<Entry extends AuditEntry>(
  entries: Entry[],
  formatDay: (date: CalendarDate) => string,
): ListSection<Entry>[] {
  const sections: ListSection<Entry>[] = [];
  for (const entry of entries) {
    const title = formatDay(getRecordedDate(entry));
    const lastSection = sections.at(-1);
    if (lastSection?.title === title) lastSection.rows.push(entry);
    else sections.push({ title, rows: [entry] });
  }
  return sections;
}
