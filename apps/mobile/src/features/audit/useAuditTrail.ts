import { useMemo } from 'react';

import { useCurrentMember } from '@/session/useCurrentMember';
import type { PatientChart } from '@/sync/local-records';
import { useOutboxItems } from '@/sync/useOutboxItems';

import type { AuditEntry } from './audit-entry';
import { listAuditEntries } from './list-audit-entries';
import { listOutboxEntries } from './list-outbox-entries';
import { type AuditPagesQuery, useAuditPages } from './useAuditPages';

interface AuditTrail {
  /** Newest first: the phone's unsent edits, then the fetched pages. */
  entries: AuditEntry[];
  query: AuditPagesQuery;
}

/** The trail of one record, of the whole `chart` without `recordId`, or of the whole site if `chart` is null. */
export function useAuditTrail(chart: PatientChart | null, recordId?: string): AuditTrail {
  const patientId = chart?.patient.id;
  const userId = useCurrentMember().id;
  const outboxItems = useOutboxItems();
  const query = useAuditPages({ patientId, recordId });
  const pages = query.data?.pages;

  const entries = useMemo(() => {
    const fetchedEvents = pages?.flatMap((page) => page.events) ?? [];
    return [
      ...listOutboxEntries(outboxItems, { chart, recordId, fetchedEvents, userId }),
      ...listAuditEntries(fetchedEvents),
    ];
  }, [chart, outboxItems, pages, recordId, userId]);

  return { entries, query };
}
