import type { ApiClient } from '@/api/api-client';
import type { AuditContext, AuditDescription, AuditEntry } from '@/features/audit/audit-entry';
import { describeAuditEntry, getAuthorName } from '@/features/audit/describe/describe-audit-entry';
import { fetchAllAuditEvents } from '@/features/audit/fetch-audit-events';
import { listAuditEntries } from '@/features/audit/list-audit-entries';
import { listOutboxEntries } from '@/features/audit/list-outbox-entries';
import { splitIntoChunks } from '@/sync/collections';
import type { PatientChart, SiteDirectory } from '@/sync/local-records';
import type { SyncEngine } from '@/sync/sync-engine';

import { yieldToEventLoop } from './map-in-batches';

const ENTRIES_PER_CHUNK = 200;

/** The signed-in member's access to the local copy and to the server. */
export interface RecordSource {
  engine: SyncEngine;
  api: ApiClient;
  userId: string;
}

type EntryFields =
  'entityType' | 'entityId' | 'parentId' | 'action' | 'reason' | 'recordedAt' | 'syncedAt' | 'syncState';

/** An audit entry in words. It lacks the entry's raw values, which can hold ciphertext and struck free text. */
export interface AuditRow extends AuditDescription, Pick<AuditEntry, EntryFields> {
  authorName: string;
}

/** Call before fetching rows: the local copy decides which text is struck, so it must be as new as the trail. */
export async function requireSync(engine: SyncEngine): Promise<void> {
  await engine.syncNow();
  const { syncError } = engine.getStatus();
  if (syncError !== null) throw syncError;
}

/** Resolves to the patient's whole trail, oldest first, followed by this phone's unsent edits. */
export async function fetchPatientAuditRows(
  { engine, api, userId }: RecordSource,
  chart: PatientChart,
): Promise<AuditRow[]> {
  // Read before the request: an item that syncs during it could otherwise be in neither list.
  const outboxItems = engine.getOutboxItems();
  const fetchedEvents = await fetchAllAuditEvents(api, { patientId: chart.patient.id });
  const unsentEntries = listOutboxEntries(outboxItems, { chart, fetchedEvents, userId });
  return toAuditRows(
    [...unsentEntries, ...listAuditEntries(fetchedEvents)],
    chart,
    engine.getSiteDirectory(),
  );
}

/** Resolves to the changes of the study's own settings, oldest first. */
export async function fetchStudyAuditRows(
  { engine, api }: RecordSource,
  studyId: string,
): Promise<AuditRow[]> {
  const events = await fetchAllAuditEvents(api, { recordId: studyId });
  return toAuditRows(listAuditEntries(events), null, engine.getSiteDirectory());
}

/** Pauses between chunks, because describing a long trail at once would block input. */
async function toAuditRows(
  newestFirst: AuditEntry[],
  chart: PatientChart | null,
  directory: SiteDirectory,
): Promise<AuditRow[]> {
  const context = { directory, chart, omitsStruckText: true };
  const rows: AuditRow[] = [];
  for (const entries of splitIntoChunks(newestFirst, ENTRIES_PER_CHUNK)) {
    rows.push(...entries.map((entry) => toAuditRow(entry, context)));
    await yieldToEventLoop();
  }
  return rows.reverse();
}

function toAuditRow(entry: AuditEntry, context: AuditContext): AuditRow {
  return {
    entityType: entry.entityType,
    entityId: entry.entityId,
    parentId: entry.parentId,
    action: entry.action,
    reason: entry.reason,
    recordedAt: entry.recordedAt,
    syncedAt: entry.syncedAt,
    syncState: entry.syncState,
    authorName: getAuthorName(entry, context.directory),
    ...describeAuditEntry(entry, context),
  };
}
