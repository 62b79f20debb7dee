import { isDeepStrictEqual } from 'node:util';

import type { Schemas } from '@/api/api-types';
import type { Edit } from '@/sync/edits';

import type { EditLedger, SavedEdit } from './edit-ledger';

type AuditEvent = Schemas['AuditEvent'];
type Values = Record<string, unknown>;

/** Checks that each saved edit is in the trail once or was discarded, and that the trail has no other edit. */
export function findEditProblems(ledgers: EditLedger[], trail: AuditEvent[]): string[] {
  const unclaimedEvents = new Set(trail.filter((event) => event.itemId !== null && !event.isCascade));
  const problems: string[] = [];
  for (const ledger of ledgers) {
    const userEvents = [...unclaimedEvents].filter((event) => event.userId === ledger.userId);
    for (const edit of ledger.savedEdits) {
      const events = userEvents.filter((event) => isEventOf(edit, event));
      for (const event of events) unclaimedEvents.delete(event);
      if (isAppliedTwice(ledger, edit, events)) problems.push(`Applied twice: ${JSON.stringify(edit)}`);
      const lostFields = listLostFields(ledger, edit, userEvents);
      if (lostFields.length > 0) problems.push(`Lost ${lostFields.join(', ')} of ${JSON.stringify(edit)}`);
    }
  }
  for (const event of unclaimedEvents) problems.push(`Not saved by its author: ${JSON.stringify(event)}`);
  return problems;
}

function isEventOf(edit: SavedEdit, event: AuditEvent): boolean {
  return event.entityType === edit.table && Date.parse(event.recordedAt ?? '') === edit.recordedAtMs;
}

function isAppliedTwice(ledger: EditLedger, edit: SavedEdit, events: AuditEvent[]): boolean {
  // A correction is a new item, and a delayed request can still deliver the one that it replaces.
  const canBeCorrected = ledger.rejectedRecordIds.has(edit.recordId);
  const keys = events.map(({ field, itemId }) => (canBeCorrected ? `${field} ${itemId}` : field));
  return new Set(keys).size < keys.length;
}

/** After a rejection, the engine may send a field with an earlier edit of the record, or drop it for a later one. */
function listLostFields(ledger: EditLedger, edit: SavedEdit, userEvents: AuditEvent[]): string[] {
  const mergeableEdits = ledger.rejectedRecordIds.has(edit.recordId)
    ? ledger.savedEdits.filter(({ recordId }) => recordId === edit.recordId)
    : [edit];
  const index = mergeableEdits.indexOf(edit);
  const earlierEdits = mergeableEdits.slice(0, index);
  const laterEdits = mergeableEdits.slice(index + 1);
  const accountedValues: Values[] = [
    ...[...earlierEdits, edit].flatMap((sentEdit) => listOutcomes(ledger, sentEdit, userEvents)),
    // Changing a field of a rejected update back withdraws the change.
    ...earlierEdits.filter(({ action }) => action === 'update').map(({ previousValues }) => previousValues),
  ];
  return Object.entries(getEditValues(edit))
    .filter(([field]) => !laterEdits.some((laterEdit) => field in laterEdit.payload))
    .filter(([field, value]) => !accountedValues.some((values) => isDeepStrictEqual(values[field], value)))
    .map(([field]) => field);
}

/** The values that the edit's item had when it was audited or discarded. */
function listOutcomes(ledger: EditLedger, edit: SavedEdit, userEvents: AuditEvent[]): Values[] {
  const discardedItems = ledger.discardedItems.filter(
    (item) => item.table === edit.table && Date.parse(item.recordedAt) === edit.recordedAtMs,
  );
  const events = userEvents.filter((event) => isEventOf(edit, event));
  return [...events.map(getEventValues), ...discardedItems.map(getEditValues)];
}

function getEditValues({ action, payload, previousValues, reason }: Edit): Values {
  if (action === 'strike') return { struckReason: reason };
  if (action === 'confirm') return previousValues;
  // A drug entry without a stop date takes its course's.
  const { stopDate, ...otherValues } = payload;
  return stopDate === null ? otherValues : payload;
}

function getEventValues({ action, field, newValue, reason, patientId }: AuditEvent): Values {
  const value: unknown = JSON.parse(newValue ?? 'null');
  if (action === 'strike') return { struckReason: reason };
  if (action === 'update' || action === 'confirm') return { [String(field)]: value };
  return { patientId, ...(value as Values) };
}
