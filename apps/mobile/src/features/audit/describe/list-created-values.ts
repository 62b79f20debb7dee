import {
  ACUTE_CRITERIA_LABELS,
  describeAcuteInputs,
  describeChronicScores,
  describeUnassessedAcuteOrgans,
  describeUnassessedChronicOrgans,
  formatDateRange,
  formatRegimen,
} from '@graftline/clinical';

import { formatNewValue } from '@/features/audit/audit-entry';
import { describeFieldChanges } from '@/features/records/describe/describe-field';
import { describeRecord } from '@/features/records/describe/describe-record';
import { type CreateFields, type FieldName, type FieldValues, pickFields } from '@/sync/edits';
import type { RecordTable, SiteDirectory } from '@/sync/local-records';

interface ValueContext {
  directory: SiteDirectory;
  ctcaeVersion: string;
}

const PATIENT_FIELDS: FieldName[] = [
  'subjectId',
  'initials',
  'studyId',
  'transplantDate',
  'mrnEnc',
  'dobEnc',
  'offStudyDate',
  'offStudyReason',
];

const TOXICITY_FIELDS: FieldName[] = [
  'onsetDate',
  'attribution',
  'resolvedDate',
  'outcome',
  'actionTaken',
  'expectedness',
  'presentAtBaseline',
  'serious',
  'seriousCriteria',
  'awareAt',
  'reportedAt',
];

const LINE_BUILDERS: {
  [Table in RecordTable]: (values: CreateFields<Table>, context: ValueContext) => (string | null)[];
} = {
  patients: (patient, { directory }) => listFilledFields(patient, PATIENT_FIELDS, directory),
  toxicities: (toxicity, { directory }) => listFilledFields(toxicity, TOXICITY_FIELDS, directory),
  scoreEntries: (score, { ctcaeVersion }) => [describeRecord('scoreEntries', score, ctcaeVersion)],
  comments: ({ text }) => [text],
  acuteAssessments: (assessment, { ctcaeVersion }) => [
    describeRecord('acuteAssessments', assessment, ctcaeVersion),
    describeAcuteInputs(assessment),
    describeUnassessedAcuteOrgans(assessment),
    `Criteria: ${ACUTE_CRITERIA_LABELS[assessment.criteria]}`,
  ],
  chronicAssessments: (assessment, { ctcaeVersion }) => [
    describeRecord('chronicAssessments', assessment, ctcaeVersion),
    describeChronicScores(assessment),
    describeUnassessedChronicOrgans(assessment.scores),
  ],
  drugCourses: (entry) => [
    formatRegimen(entry),
    formatDateRange(entry.startDate, entry.stopDate),
    entry.targetTrough && `Target trough: ${entry.targetTrough}`,
    entry.notes && `Notes: ${entry.notes}`,
  ],
};

/** Lists the values that a record was created with, which later edits may have replaced. */
export function listCreatedValues<Table extends RecordTable>(
  table: Table,
  values: CreateFields<Table>,
  context: ValueContext,
): string[] {
  return LINE_BUILDERS[table](values, context).filter((line) => line !== null);
}

/** Omits the fields that were left blank, off or empty. */
function listFilledFields(values: FieldValues, fieldNames: FieldName[], directory: SiteDirectory): string[] {
  const filledFields = fieldNames.filter((fieldName) => {
    const value = values[fieldName];
    return Array.isArray(value) ? value.length > 0 : Boolean(value);
  });
  return describeFieldChanges({}, pickFields(values, filledFields), directory).map(formatNewValue);
}
