import type { ApiClient } from '@/api/api-client';
import type { Schemas } from '@/api/api-types';

export type AuditEvent = Schemas['AuditEvent'];

/** The narrowest id selects the events. An empty filter selects those of the whole site. */
export interface AuditFilter {
  recordId?: string;
  patientId?: string;
}

const MAX_PAGE_SIZE = 1000;

/** Resolves to the events of every page, newest first. */
export async function fetchAllAuditEvents(api: ApiClient, filter: AuditFilter): Promise<AuditEvent[]> {
  const events: AuditEvent[] = [];
  let before: number | null = null;
  do {
    const page: Schemas['AuditPage'] = await api.get('/audit', {
      query: { ...filter, before, limit: MAX_PAGE_SIZE },
    });
    events.push(...page.events);
    before = page.nextBefore;
  } while (before !== null);
  return events;
}
