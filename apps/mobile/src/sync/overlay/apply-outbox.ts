import type { PatientRecords } from '../local-copy/patient-records';
import type { DrugCourse, LocalRecord, SyncState } from '../local-records';
import { isRejected, type OutboxItem } from '../outbox-item';
import type { SyncUser } from '../sync-environment';
import { RecordsDraft } from './records-draft';

type Strike = Pick<LocalRecord, 'status' | 'struckReason' | 'struckBy'>;

const NO_STRIKE: Strike = { status: 'active', struckReason: null, struckBy: null };

/** Returns a patient's records as they will be once the server has applied `items`. Mutates no argument. */
export function applyOutbox(records: PatientRecords, items: OutboxItem[], user: SyncUser): PatientRecords {
  const draft = new RecordsDraft(records);
  for (const item of items) {
    const record = draft.getRecord(item.table, item.recordId);
    if (record) changeRecord(draft, record, item, user);
    else if (item.action === 'create') createRecord(draft, item, user);
  }
  return draft.toRecords();
}

function createRecord(draft: RecordsDraft, item: OutboxItem, user: SyncUser): void {
  const metadata = {
    id: item.recordId,
    siteId: user.siteId,
    patientId: item.patientId,
    version: 1,
    sequence: null,
    createdSequence: null,
    createdAt: item.recordedAt,
    createdBy: user.id,
    syncState: getSyncState(item),
  };
  const record = Object.assign(
    metadata,
    NO_STRIKE,
    item.payload,
    getDerivedFields(draft, item, user),
  ) as LocalRecord;
  draft.setRecord(item.table, record);
  if ('courseId' in record && record.stopDate) copyStopDate(draft, record.courseId, record.stopDate);
}

function changeRecord(draft: RecordsDraft, record: LocalRecord, item: OutboxItem, user: SyncUser): void {
  const syncState = record.syncState === 'rejected' ? 'rejected' : getSyncState(item);
  const newRecord = { ...record, ...getChangedFields(record, item, user), syncState } as LocalRecord;
  draft.setRecord(item.table, newRecord);
  if (item.table === 'toxicities' && newRecord.status !== record.status) strikeChildren(draft, newRecord);
  if ('courseId' in record && item.action === 'update' && item.payload.stopDate) {
    copyStopDate(draft, record.courseId, item.payload.stopDate);
  }
}

function getSyncState(item: OutboxItem): SyncState {
  return isRejected(item) ? 'rejected' : 'pending';
}

function getStrike({ status, struckReason, struckBy }: Strike): Strike {
  return { status, struckReason, struckBy };
}

/** The fields that the server sets on a new record from its author or its parent. */
function getDerivedFields(draft: RecordsDraft, item: OutboxItem, user: SyncUser): Partial<LocalRecord> {
  const { toxicityId, courseId, stopDate } = item.payload;
  if (item.table === 'toxicities') return { attributionSetBy: user.id };
  if (toxicityId) return getStrike(draft.getRecord('toxicities', toxicityId) ?? NO_STRIKE);
  if (!courseId) return {};
  const entries = listCourseEntries(draft, courseId);
  const stoppedEntries = entries.filter((entry) => entry.stopDate !== null);
  const stoppedEntry = stoppedEntries.find((entry) => entry.status === 'active') ?? stoppedEntries.at(-1);
  // The server rejects a dose for a struck course, which must not look active until the user discards the item.
  const strike = getStrike(entries.find((entry) => entry.status === 'active') ?? entries.at(-1) ?? NO_STRIKE);
  return { ...strike, changeReason: item.reason, stopDate: stoppedEntry?.stopDate ?? stopDate };
}

function getChangedFields(record: LocalRecord, item: OutboxItem, user: SyncUser): Partial<LocalRecord> {
  // A create of a record that exists was already pulled. A strike is final.
  if (item.action === 'create' || record.status === 'struck') return {};
  const version = Math.max(record.version, item.version + 1);
  if (item.action === 'update') {
    return { ...item.payload, ...(item.payload.attribution && { attributionSetBy: user.id }), version };
  }
  // A rejected update stays applied, for the user to correct; a rejected strike would hide a live record.
  if (isRejected(item)) return {};
  if (item.action === 'confirm') return { ...item.previousValues, attributionSetBy: user.id, version };
  return { status: 'struck', struckReason: item.reason, struckBy: user.id, version };
}

function strikeChildren(draft: RecordsDraft, toxicity: LocalRecord): void {
  for (const table of ['scoreEntries', 'comments'] as const) {
    for (const child of draft.listRecords(table)) {
      if (child.toxicityId !== toxicity.id || child.status === 'struck') continue;
      draft.setRecord(table, { ...child, ...getStrike(toxicity), syncState: getCascadedState(child) });
    }
  }
}

function copyStopDate(draft: RecordsDraft, courseId: string, stopDate: string): void {
  for (const entry of listCourseEntries(draft, courseId)) {
    if (entry.status === 'struck') continue;
    draft.setRecord('drugCourses', { ...entry, stopDate, syncState: getCascadedState(entry) });
  }
}

function listCourseEntries(draft: RecordsDraft, courseId: string): DrugCourse[] {
  return draft.listRecords('drugCourses').filter((entry) => entry.courseId === courseId);
}

function getCascadedState(record: LocalRecord): SyncState {
  return record.syncState === 'synced' ? 'pending' : record.syncState;
}
