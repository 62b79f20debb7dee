import { findRecord } from '@/features/records/find-record';
import type { FieldValues } from '@/sync/edits';
import type { PatientChart } from '@/sync/local-records';
import { isRejected, type OutboxItem } from '@/sync/outbox-item';

import type { AuditEntry } from './audit-entry';
import type { AuditEvent } from './fetch-audit-events';

interface OutboxScope {
  /** Selects one patient's items; null selects those of the whole site. */
  chart: PatientChart | null;
  /** Selects the items of one record of `chart` and of its children. */
  recordId?: string;
  fetchedEvents: AuditEvent[];
  userId: string;
}

/** Lists the `items` in scope that are not among `fetchedEvents`, newest first. */
export function listOutboxEntries(
  items: OutboxItem[],
  { chart, recordId, fetchedEvents, userId }: OutboxScope,
): AuditEntry[] {
  const fetchedItemIds = new Set(fetchedEvents.map((event) => event.itemId));
  return items
    .filter((item) => !fetchedItemIds.has(item.id))
    .filter((item) => chart === null || item.patientId === chart.patient.id)
    .map((item) => buildEntry(item, chart, userId))
    .filter((entry) => recordId === undefined || [entry.entityId, entry.parentId].includes(recordId))
    .reverse();
}

function buildEntry(item: OutboxItem, chart: PatientChart | null, userId: string): AuditEntry {
  const { toxicityId, courseId }: FieldValues = findRecord(chart, item.table, item.recordId) ?? item.payload;
  return {
    id: item.id,
    entityType: item.table,
    entityId: item.recordId,
    parentId: toxicityId ?? courseId ?? null,
    patientId: item.patientId,
    action: item.action,
    oldValues: item.previousValues,
    newValues: item.action === 'confirm' ? item.previousValues : item.payload,
    reason: item.reason,
    userId,
    otherUserId: null,
    isApplied: true,
    recordedAt: item.recordedAt,
    syncedAt: null,
    firstAppliedAt: null,
    syncState: isRejected(item) ? 'rejected' : 'pending',
    cascadeTypes: [],
  };
}
