import { formatCount, formatDose, formatList, isActive } from '@graftline/clinical';

import {
  type AuditContext,
  type AuditDescription,
  type AuditEntry,
  type AuditValues,
  buildDescription,
  formatNewValue,
} from '@/features/audit/audit-entry';
import { describeAction } from '@/features/records/describe/describe-action';
import { describeFieldChanges } from '@/features/records/describe/describe-field';
import { describeMilestone } from '@/features/records/describe/describe-milestone';
import { describeRecord } from '@/features/records/describe/describe-record';
import { findRecord, getCtcaeVersion } from '@/features/records/find-record';
import { subtractElements } from '@/sync/collections';
import type { CreateFields, FieldValues } from '@/sync/edits';
import type { RecordTable, SiteDirectory } from '@/sync/local-records';

import { listCreatedValues } from './list-created-values';

const OMITTED_TEXT = '(struck text omitted)';

export function describeRecordEntry(
  table: RecordTable,
  entry: AuditEntry,
  { chart, directory, omitsStruckText }: AuditContext,
): AuditDescription {
  if (entry.action === 'update' || entry.action === 'confirm') return describeUpdate(table, entry, directory);

  const title = describeAction(table, entry.action, []);
  const record = findRecord(chart, table, entry.entityId);
  const ctcaeVersion = getCtcaeVersion(chart, directory);
  // A record that is not on the phone may be struck too.
  const omitsText = omitsStruckText && !(record && isActive(record));

  if (entry.action === 'strike') {
    const struckText = record && describeRecord(table, omitsText ? omitText(record) : record, ctcaeVersion);
    return buildDescription(title, { struckText: struckText ?? null, details: listStruckChildren(entry) });
  }
  // The values of a create are the whole payload of `table`.
  const values = (omitsText ? omitText(entry.newValues) : entry.newValues) as CreateFields<RecordTable>;
  const details = listCreatedValues(table, values, { directory, ctcaeVersion });
  return { ...(describeDoseChange(entry) ?? buildDescription(title)), details };
}

function omitText<Values extends FieldValues>(values: Values): Values {
  return { ...values, text: OMITTED_TEXT, notes: values.notes && OMITTED_TEXT };
}

function describeUpdate(table: RecordTable, entry: AuditEntry, directory: SiteDirectory): AuditDescription {
  const { mrnEnc, dobEnc, ...plaintextValues } = entry.newValues;
  const allFields = describeFieldChanges(entry.oldValues, entry.newValues, directory);
  const plaintextFields = describeFieldChanges(entry.oldValues, plaintextValues, directory);
  // A confirmation, or the second of two equal edits, leaves the value as it was.
  const unchangedFields = plaintextFields.filter(({ oldText, newText }) => oldText === newText);
  const changes = subtractElements(plaintextFields, unchangedFields);

  // The title of a conflict names the field that both phones changed.
  const milestone = entry.otherUserId === null ? describeMilestone(entry.oldValues, entry.newValues) : null;
  const title = milestone ?? describeAction(table, entry.action, changes.length > 0 ? changes : allFields);

  return buildDescription(title, {
    changes,
    details: [
      ...unchangedFields.map((field) => `${formatNewValue(field)} (unchanged)`),
      ...(mrnEnc === undefined ? [] : ['MRN changed (values hidden)']),
      ...(dobEnc === undefined ? [] : ['Date of birth changed (values hidden)']),
    ],
  });
}

/** Returns null unless `entry` creates a dose that replaces another. */
function describeDoseChange({ oldValues, newValues }: AuditEntry): AuditDescription | null {
  const oldText = formatOptionalDose(oldValues);
  const newText = formatOptionalDose(newValues);
  if (oldText === null || newText === null) return null;
  return oldText === newText
    ? buildDescription('Regimen changed')
    : buildDescription('Dose changed', { changes: [{ label: 'Dose', oldText, newText }] });
}

function formatOptionalDose({ dose, unit }: AuditValues): string | null {
  return dose === undefined || unit === undefined ? null : formatDose({ dose, unit });
}

function listStruckChildren({ cascadeTypes }: AuditEntry): string[] {
  const counts = Object.entries({ scoreEntries: 'score', comments: 'comment' }).flatMap(([table, noun]) => {
    const count = cascadeTypes.filter((type) => type === table).length;
    return count === 0 ? [] : formatCount(count, noun);
  });
  return counts.length === 0 ? [] : [`Struck with it: ${formatList(counts)}`];
}
