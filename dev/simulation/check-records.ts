import { isDeepStrictEqual } from 'node:util';

import { isActive, summarizePatient } from '@graftline/clinical';

import type { ApiClient } from '@/api/api-client';
import type { Schemas } from '@/api/api-types';
import type { PullPage } from '@/sync/protocol/messages';
import type { SyncEngine } from '@/sync/sync-engine';

type AuditEvent = Schemas['AuditEvent'];

/** Everything that the server shows the client's user. */
export async function readServerPage(client: ApiClient): Promise<PullPage> {
  const page = await client.get('/sync', { query: { since: 0 } });
  if (page.hasMore) throw new Error(`siteSequence ${page.siteSequence} exceeds one page`);
  return page;
}

/** The site's audit events, oldest first. */
export async function readTrail(client: ApiClient): Promise<AuditEvent[]> {
  const events: AuditEvent[] = [];
  let before: number | null = null;
  do {
    const page: Schemas['AuditPage'] = await client.get('/audit', { query: { before, limit: 1000 } });
    events.push(...page.events);
    before = page.nextBefore;
  } while (before !== null);
  return events.reverse();
}

/** Compares what the screens of a phone with an empty outbox read with the server's `page`. */
export async function findCopyProblems(engine: SyncEngine, page: PullPage): Promise<string[]> {
  const problems: string[] = [];
  const { studies, members } = engine.getSiteDirectory();
  const phoneRows: { id: string }[] = [...studies, ...members];
  for (const entry of engine.getPatientList()) {
    const chart = await engine.readChart(entry.patient.id);
    if (chart !== null) phoneRows.push(...Object.values(chart).flat());
    const expectedEntry = chart && {
      patient: chart.patient,
      summary: summarizePatient(chart),
      syncState: 'synced',
    };
    if (!isDeepStrictEqual(entry, expectedEntry)) problems.push(`Stale list entry: ${JSON.stringify(entry)}`);
  }

  const serverRecords = Object.values(page.records)
    .flat()
    .map((record) => ({ ...record, syncState: 'synced' }));
  const phoneRowsById = indexById(phoneRows);
  const serverRowsById = indexById([...page.studies, ...page.members, ...serverRecords]);
  for (const id of new Set([...phoneRowsById.keys(), ...serverRowsById.keys()])) {
    const rows = { phone: phoneRowsById.get(id), server: serverRowsById.get(id) };
    if (!isDeepStrictEqual(rows.phone, rows.server)) problems.push(`Rows differ: ${JSON.stringify(rows)}`);
  }
  return problems;
}

/** Checks that each field of an active record has the value that first reached the server last. */
export function findMergeProblems({ records }: PullPage, trail: AuditEvent[]): string[] {
  const getArrivalTime = (event: AuditEvent): number => Date.parse(event.firstAppliedAt ?? event.at);
  const writes = trail
    .filter((event) => (event.action === 'update' || event.action === 'confirm') && !event.isCascade)
    .sort((first, second) => getArrivalTime(first) - getArrivalTime(second));
  // A stop date belongs to the course, whose id is its first entry's.
  const lastWrites = new Map(
    writes.map((event) => [`${event.parentId ?? event.entityId} ${event.field}`, event]),
  );
  const activeRecords = [...records.patients, ...records.toxicities, ...records.drugCourses].filter(isActive);
  return activeRecords.flatMap((record) =>
    Object.entries(record).flatMap(([field, value]) => {
      const lastWrite = lastWrites.get(`${record.id} ${field}`);
      return lastWrite && !isDeepStrictEqual(value, JSON.parse(lastWrite.newValue ?? 'null'))
        ? [`${field} is ${JSON.stringify(value)}, but its last write is ${JSON.stringify(lastWrite)}`]
        : [];
    }),
  );
}

function indexById(rows: { id: string }[]): Map<string, unknown> {
  return new Map(rows.map((row) => [row.id, row]));
}
