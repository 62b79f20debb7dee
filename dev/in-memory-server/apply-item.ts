import type { PushItem } from '@/sync/protocol/messages';

import { SITE } from './fixed-site';
import type { SiteData, StoredRecord } from './site-data';

type Outcome = 'applied' | 'conflict' | 'blocked';

function hasMissingParent({ tables }: SiteData, { payload }: PushItem): boolean {
  return (
    ('patientId' in payload && !tables.patients.has(payload.patientId)) ||
    ('toxicityId' in payload && !tables.toxicities.has(payload.toxicityId))
  );
}

function hasUnseenChange(record: StoredRecord, item: PushItem): boolean {
  return Object.entries(item.previousValues ?? {}).some(
    ([field, value]) => JSON.stringify(record[field]) !== JSON.stringify(value),
  );
}

function getChangedFields(item: PushItem, userId: string): Record<string, unknown> {
  if (item.action === 'strike') return { status: 'struck', struckReason: item.reason, struckBy: userId };
  const setsAttribution = item.action === 'confirm' || 'attribution' in item.payload;
  return setsAttribution ? { ...item.payload, attributionSetBy: userId } : item.payload;
}

function buildNewRecord(item: PushItem, userId: string, sequence: number): StoredRecord {
  return {
    id: item.recordId,
    siteId: SITE.id,
    patientId: item.recordId,
    version: 0,
    sequence,
    createdSequence: sequence,
    status: 'active',
    struckReason: null,
    struckBy: null,
    createdBy: userId,
    createdAt: new Date().toISOString(),
    ...(item.table === 'drugCourses' && { changeReason: item.reason ?? null }),
  };
}

function writeRecord(data: SiteData, record: StoredRecord, item: PushItem, userId: string): void {
  data.sequence += 1;
  data.tables[item.table].set(record.id, {
    ...record,
    ...getChangedFields(item, userId),
    version: record.version + 1,
    sequence: data.sequence,
  });
}

export function applyItem(data: SiteData, item: PushItem, userId: string): Outcome {
  if (item.action === 'create') {
    if (hasMissingParent(data, item)) return 'blocked';
    writeRecord(data, buildNewRecord(item, userId, data.sequence + 1), item, userId);
    return 'applied';
  }

  const record = data.tables[item.table].get(item.recordId);
  if (record === undefined) return 'blocked';
  if (record.status === 'struck') return 'conflict';
  writeRecord(data, record, item, userId);
  return hasUnseenChange(record, item) ? 'conflict' : 'applied';
}
