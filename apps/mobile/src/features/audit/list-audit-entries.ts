import { groupBy } from '@graftline/clinical';

import type { AuditEntry, AuditValues } from './audit-entry';
import type { AuditEvent } from './fetch-audit-events';

/**
 * Merges the events of each edit into one entry, in the order of `events`. A field that was in conflict or was
 * not applied has its own entry, and so has a cascade whose cause is not among `events`.
 */
export function listAuditEntries(events: AuditEvent[]): AuditEntry[] {
  const causeItemIds = new Set(events.filter((event) => !event.isCascade).map((event) => event.itemId));
  const hasCause = (event: AuditEvent): boolean => event.isCascade && causeItemIds.has(event.itemId);
  const cascadesByItemId = groupBy(events.filter(hasCause), (event) => event.itemId);

  const entriesByKey = new Map<string, AuditEntry>();
  for (const event of events) {
    if (hasCause(event)) continue;
    const key = getEntryKey(event);
    const entry = entriesByKey.get(key) ?? buildEntry(event, cascadesByItemId.get(event.itemId) ?? []);
    entriesByKey.set(key, {
      ...entry,
      oldValues: { ...parseValues(event, event.oldValue), ...entry.oldValues },
      newValues: { ...parseValues(event, event.newValue), ...entry.newValues },
    });
  }
  return [...entriesByKey.values()];
}

function getEntryKey({ id, itemId, isCascade, isApplied, otherUserId }: AuditEvent): string {
  return itemId === null || isCascade ? id : `${itemId}/${isApplied}/${otherUserId}`;
}

function getEntryAction({ action }: AuditEvent): AuditEntry['action'] {
  return action === 'comment' || action === 'sign' ? 'create' : action;
}

function buildEntry(event: AuditEvent, cascades: AuditEvent[]): AuditEntry {
  return {
    ...event,
    action: getEntryAction(event),
    oldValues: {},
    newValues: {},
    recordedAt: event.recordedAt ?? event.at,
    syncedAt: event.at,
    syncState: 'synced',
    cascadeTypes: cascades.map((cascade) => cascade.entityType),
  };
}

/** The JSON of a create is an object of fields; that of any other event is the value of `event.field`. */
function parseValues(event: AuditEvent, json: string | null): AuditValues {
  if (getEntryAction(event) === 'create' || event.field === null) return JSON.parse(json ?? '{}');
  return { [event.field]: JSON.parse(json ?? 'null') };
}
