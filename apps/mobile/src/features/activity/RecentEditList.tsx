import { formatDate } from '@graftline/clinical';
import { type ReactNode, useMemo } from 'react';

import { AuditList } from '@/features/audit/AuditList';
import { groupEntriesByDay } from '@/features/audit/group-entries-by-day';
import { useAuditTrail } from '@/features/audit/useAuditTrail';
import { findRecentDayLabel } from '@/ui/form/recent-days';
import { useNow } from '@/ui/useNow';

import { listRecentEdits } from './recent-edits';
import { RecentEditRow } from './RecentEditRow';

export function RecentEditList(): ReactNode {
  const now = useNow();
  const { entries, query } = useAuditTrail(null);
  const sections = useMemo(
    () =>
      groupEntriesByDay(
        listRecentEdits(entries),
        (date) => findRecentDayLabel(date, now) ?? formatDate(date),
      ),
    [entries, now],
  );

  return <AuditList query={query} sections={sections} renderRow={(edit) => <RecentEditRow edit={edit} />} />;
}
