import { formatDateTime } from '@graftline/clinical';
import type { ReactNode } from 'react';

import { ConnectionError } from '@/api/api-errors';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { useSyncStatus } from '@/sync/useSyncStatus';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { Notice } from '@/ui/feedback/Notice';
import { QueryView } from '@/ui/feedback/QueryView';
import { ScreenSection } from '@/ui/screens/ScreenSection';
import { type ListSection, SectionedList } from '@/ui/screens/SectionedList';

import type { AuditEntry } from './audit-entry';
import type { AuditPagesQuery } from './useAuditPages';

interface AuditListProps<Entry> {
  query: AuditPagesQuery;
  sections: ListSection<Entry>[];
  renderRow: (entry: Entry) => ReactNode;
}

/** A paged trail with its loading, empty, offline and error states. */
export function AuditList<Entry extends AuditEntry>({
  query,
  sections,
  renderRow,
}: AuditListProps<Entry>): ReactNode {
  const engine = useSyncEngine();
  const { isOffline } = useSyncStatus();
  // Unsent edits stay readable when the server's pages cannot be fetched.
  const hasContent = query.data !== undefined || (sections.length > 0 && (isOffline || query.isError));
  if (!hasContent) return <QueryView query={query}>{() => null}</QueryView>;

  async function refreshTrail(): Promise<void> {
    await Promise.all([engine.syncNow(), query.refetch()]);
  }

  function fetchEarlierPage(): void {
    // fetchNextPage would cancel a refetch in flight, and the newest events would be missed.
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const earlierPageButton = (
    <Button
      label="Show earlier edits"
      variant="text"
      isLoading={query.isFetching}
      onPress={fetchEarlierPage}
    />
  );

  return (
    <>
      {(isOffline || query.isError) && (
        <ScreenSection>
          <Notice
            icon="history"
            message={describeIncompleteTrail(query, isOffline)}
            action={{ label: 'Try again', onPress: refreshTrail }}
          />
        </ScreenSection>
      )}
      <SectionedList
        sections={sections}
        renderRow={renderRow}
        onRefresh={refreshTrail}
        onEndReached={fetchEarlierPage}
        ListFooterComponent={query.hasNextPage ? earlierPageButton : null}
        ListEmptyComponent={
          <EmptyState
            icon="history"
            title="No edits yet"
            message="Every entry, change and strike appears here, with who made it and when."
          />
        }
      />
    </>
  );
}

function describeIncompleteTrail(
  { data, dataUpdatedAt, error }: AuditPagesQuery,
  isOffline: boolean,
): string {
  const cause = isOffline || error instanceof ConnectionError ? 'No connection.' : 'Could not update.';
  return data === undefined
    ? `${cause} Only this phone’s unsent changes are shown.`
    : `${cause} Showing the copy saved ${formatDateTime(new Date(dataUpdatedAt).toISOString())}.`;
}
