import {
  ACTION_TAKEN_LABELS,
  ATTRIBUTION_LABELS,
  EXPECTEDNESS_LABELS,
  formatDate,
  formatDateTime,
  OUTCOME_LABELS,
  SERIOUS_CRITERION_LABELS,
} from '@graftline/clinical';

import type { UpdateFields } from '@/sync/edits';
import type { SiteDirectory } from '@/sync/local-records';
import { getMemberName } from '@/sync/member-name';

/** The fields that change after a record is created. The blind index only ever changes with the MRN. */
type ChangeableFields = Omit<UpdateFields<'patients'>, 'mrnIndex'> &
  UpdateFields<'toxicities'> &
  UpdateFields<'drugCourses'> & { attributionSetBy?: string };
type FieldTypes = { [Field in keyof ChangeableFields]-?: NonNullable<ChangeableFields[Field]> };
type ChangeableField = keyof FieldTypes;

interface FieldFormat<Value> {
  label: string;
  formatValue: (value: Value, directory: SiteDirectory) => string;
}

export interface FieldChange {
  label: string;
  oldText: string;
  newText: string;
}

const formatBoolean = (value: boolean): string => (value ? 'Yes' : 'No');
const formatIdentifier = (): string => 'Hidden';

const FIELD_FORMATS: { [Field in ChangeableField]: FieldFormat<FieldTypes[Field]> } = {
  studyId: {
    label: 'Study',
    formatValue: (studyId, { studies }) => studies.find(({ id }) => id === studyId)?.name ?? 'Unknown study',
  },
  subjectId: { label: 'Subject ID', formatValue: String },
  initials: { label: 'Initials', formatValue: String },
  mrnEnc: { label: 'MRN', formatValue: formatIdentifier },
  dobEnc: { label: 'Date of birth', formatValue: formatIdentifier },
  transplantDate: { label: 'Transplant date', formatValue: formatDate },
  offStudyDate: { label: 'Off-study date', formatValue: formatDate },
  offStudyReason: { label: 'Off-study reason', formatValue: String },
  attribution: { label: 'Attribution', formatValue: (attribution) => ATTRIBUTION_LABELS[attribution] },
  attributionSetBy: {
    label: 'Attribution set by',
    formatValue: (userId, { members }) => getMemberName(members, userId),
  },
  serious: { label: 'Seriousness', formatValue: (isSerious) => (isSerious ? 'Serious' : 'Not serious') },
  onsetDate: { label: 'Onset date', formatValue: formatDate },
  resolvedDate: { label: 'Resolved date', formatValue: formatDate },
  outcome: { label: 'Outcome', formatValue: (outcome) => OUTCOME_LABELS[outcome] },
  actionTaken: { label: 'Action taken', formatValue: (action) => ACTION_TAKEN_LABELS[action] },
  expectedness: { label: 'Expectedness', formatValue: (expectedness) => EXPECTEDNESS_LABELS[expectedness] },
  presentAtBaseline: { label: 'Present at baseline', formatValue: formatBoolean },
  seriousCriteria: {
    label: 'Serious criteria',
    formatValue: (criteria) =>
      criteria.map((criterion) => SERIOUS_CRITERION_LABELS[criterion]).join(', ') || 'None',
  },
  awareAt: { label: 'Awareness time', formatValue: formatDateTime },
  reportedAt: { label: 'Report time', formatValue: formatDateTime },
  stopDate: { label: 'Stop date', formatValue: formatDate },
};

/** Describes each field of `newValues` that users know, for an outbox item or an audit event. */
export function describeFieldChanges(
  oldValues: ChangeableFields,
  newValues: ChangeableFields,
  directory: SiteDirectory,
): FieldChange[] {
  return Object.keys(newValues)
    .filter(isChangeableField)
    .map((field) => ({
      label: FIELD_FORMATS[field].label,
      oldText: formatFieldValue(field, oldValues[field], directory),
      newText: formatFieldValue(field, newValues[field], directory),
    }));
}

function isChangeableField(field: string): field is ChangeableField {
  return field in FIELD_FORMATS;
}

function formatFieldValue<Field extends ChangeableField>(
  field: Field,
  value: FieldTypes[Field] | null | undefined,
  directory: SiteDirectory,
): string {
  return value === null || value === undefined
    ? 'Not set'
    : FIELD_FORMATS[field].formatValue(value, directory);
}
