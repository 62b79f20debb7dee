import { formatNewValue } from '@/features/audit/audit-entry';
import type { AuditRow } from '@/features/documents/audit-rows';

import type { CsvColumns } from './format-csv';

const LIST_SEPARATOR = ' | ';

export const AUDIT_COLUMNS: CsvColumns<AuditRow> = {
  RECORDED_AT: (row) => row.recordedAt,
  SYNCED_AT: (row) => row.syncedAt,
  USER: (row) => row.authorName,
  RECORD_TYPE: (row) => row.entityType,
  RECORD_ID: (row) => row.entityId,
  PARENT_ID: (row) => row.parentId,
  ACTION: (row) => row.action,
  DESCRIPTION: (row) => row.title,
  RECORD_NAME: (row) => row.subject,
  OLD_VALUES: ({ struckText, changes }) =>
    struckText ?? changes.map(({ label, oldText }) => `${label}: ${oldText}`).join(LIST_SEPARATOR),
  NEW_VALUES: ({ changes, details }) => [...changes.map(formatNewValue), ...details].join(LIST_SEPARATOR),
  REASON: (row) => row.reason,
  CONFLICT: (row) => row.conflictText,
  SYNC_STATE: (row) => row.syncState,
};
