import {
  CHRONIC_SEVERITY_LABELS,
  formatAcuteGradeLabel,
  formatDate,
  formatDateTime,
  formatDose,
  getDisplayTerm,
} from '@graftline/clinical';

import { formatPatientLabel } from '@/features/records/patient-label';
import type { CreateFields } from '@/sync/edits';
import type { RecordTable, Signature } from '@/sync/local-records';

type ValuesByTable = { [Table in RecordTable]: Omit<CreateFields<Table>, 'patientId'> } & {
  signatures: Signature;
};
type DescribedTable = keyof ValuesByTable;

const DESCRIBERS: {
  [Table in DescribedTable]: (values: ValuesByTable[Table], ctcaeVersion: string) => string;
} = {
  patients: formatPatientLabel,
  toxicities: (toxicity, ctcaeVersion) =>
    `${getDisplayTerm(toxicity, ctcaeVersion)}, onset ${formatDate(toxicity.onsetDate)}`,
  scoreEntries: ({ grade, assessedOn }) => `Grade ${grade}, assessed ${formatDate(assessedOn)}`,
  comments: ({ text }) => text,
  acuteAssessments: ({ overallGrade, date }) =>
    `${formatAcuteGradeLabel(overallGrade)}, assessed ${formatDate(date)}`,
  chronicAssessments: ({ severity, date }) =>
    `${CHRONIC_SEVERITY_LABELS[severity]}, assessed ${formatDate(date)}`,
  drugCourses: ({ drug, dose, unit, startDate }) =>
    `${drug} ${formatDose({ dose, unit })}, from ${formatDate(startDate)}`,
  signatures: ({ signerName, signedAt }) => `Signed by ${signerName}, ${formatDateTime(signedAt)}`,
};

/** One line such as `Grade 2, assessed 27 Dec 2026`, from a record or from the payload that created it. */
export function describeRecord<Table extends DescribedTable>(
  table: Table,
  values: ValuesByTable[Table],
  ctcaeVersion: string,
): string {
  return DESCRIBERS[table](values, ctcaeVersion);
}
