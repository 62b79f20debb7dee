import { isSameJson } from './collections';
import type { DrugCourse, LocalRecord, RecordTable, Toxicity } from './local-records';
import type { PushItem } from './protocol/messages';

type UpdatableTable = Extract<PushItem, { action: 'update' }>['table'];

export type CreateFields<Table extends RecordTable> = {
  [Name in RecordTable]: Extract<PushItem, { table: Name; action: 'create' }>['payload'];
}[Table];

export type UpdateFields<Table extends UpdatableTable> = {
  [Name in UpdatableTable]: Extract<PushItem, { table: Name; action: 'update' }>['payload'];
}[Table];

/** Any of the writable fields of any table. */
export type FieldValues = Partial<
  CreateFields<'patients'> &
    CreateFields<'toxicities'> &
    CreateFields<'scoreEntries'> &
    CreateFields<'comments'> &
    CreateFields<'acuteAssessments'> &
    CreateFields<'chronicAssessments'> &
    CreateFields<'drugCourses'>
>;

export type FieldName = keyof FieldValues;

/** One change to one record. The builders below check `payload` against `table` and `action`. */
export interface Edit {
  table: RecordTable;
  action: PushItem['action'];
  recordId: string;
  patientId: string;
  /** The version that the user saw; 0 on a create. */
  version: number;
  payload: FieldValues;
  /** What the user saw in the changed fields. */
  previousValues: FieldValues;
  reason: string | null;
}

type RecordReference = Pick<LocalRecord, 'id' | 'patientId' | 'version'>;

function listFieldNames(values: FieldValues): FieldName[] {
  return Object.keys(values) as FieldName[];
}

export function pickFields(values: FieldValues, fieldNames: FieldName[]): FieldValues {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, values[fieldName]]));
}

/** The fields that `newValues` sets to something other than their value in `oldValues`. */
export function listChangedFields(oldValues: FieldValues, newValues: FieldValues): FieldName[] {
  const isChanged = (fieldName: FieldName): boolean =>
    newValues[fieldName] !== undefined && !isSameJson(oldValues[fieldName], newValues[fieldName]);
  // The server merges field by field, so an MRN sent alone could be paired with the index of a colleague's.
  return listFieldNames(newValues).filter(
    (fieldName) => isChanged(fieldName) || (fieldName === 'mrnIndex' && isChanged('mrnEnc')),
  );
}

/** Make `recordId` once per form: saving the same create twice stores one record. */
export function buildCreateEdit<Table extends RecordTable>(
  table: Table,
  recordId: string,
  fields: CreateFields<Table>,
): Edit {
  const payload: FieldValues = fields;
  const record = { id: recordId, patientId: payload.patientId ?? recordId, version: 0 };
  return { ...buildEmptyEdit(table, 'create', record), payload };
}

export function buildDoseChangeEdit(
  recordId: string,
  fields: CreateFields<'drugCourses'>,
  shownEntry: Pick<DrugCourse, 'dose' | 'unit'>,
  reason: string | null,
): Edit {
  const previousValues = { dose: shownEntry.dose, unit: shownEntry.unit };
  return { ...buildCreateEdit('drugCourses', recordId, fields), previousValues, reason };
}

/**
 * Returns one update with the changed fields, or none. `shownRecord` must be the record as the form first
 * showed it: against a later version, an untouched field would undo a colleague's change.
 */
export function buildUpdateEdits<Table extends UpdatableTable>(
  table: Table,
  shownRecord: LocalRecord<Table>,
  fields: UpdateFields<Table>,
  reason: string | null = null,
): Edit[] {
  const changedFields = listChangedFields(shownRecord, fields);
  if (changedFields.length === 0) return [];
  const payload = pickFields(fields, changedFields);
  const previousValues = pickFields(shownRecord, changedFields);
  return [{ ...buildEmptyEdit(table, 'update', shownRecord), payload, previousValues, reason }];
}

export function buildStrikeEdit(table: RecordTable, record: RecordReference, reason: string): Edit {
  return { ...buildEmptyEdit(table, 'strike', record), reason };
}

export function buildConfirmEdit(toxicity: Toxicity): Edit {
  const previousValues = { attribution: toxicity.attribution };
  return { ...buildEmptyEdit('toxicities', 'confirm', toxicity), previousValues };
}

function buildEmptyEdit(table: RecordTable, action: Edit['action'], record: RecordReference): Edit {
  const { id: recordId, patientId, version } = record;
  return { table, action, recordId, patientId, version, payload: {}, previousValues: {}, reason: null };
}
