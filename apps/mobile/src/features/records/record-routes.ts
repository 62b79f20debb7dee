import { type RecordTable } from '@/sync/local-records';

export interface RecordReference {
  table: RecordTable;
  patientId: string;
  recordId: string;
  /** The `toxicityId` of a score or comment, or the `courseId` of a drug entry. Otherwise null. */
  parentId: string | null;
}

const ROUTE_SEGMENTS: Record<Exclude<RecordTable, 'patients'>, string> = {
  toxicities: 'adverse-events',
  scoreEntries: 'adverse-events',
  comments: 'adverse-events',
  acuteAssessments: 'acute-assessments',
  chronicAssessments: 'chronic-assessments',
  drugCourses: 'drug-courses',
};

export function getPatientHref(patientId: string): string {
  return `/patients/${patientId}`;
}

/** Returns the route of the screen that shows the record, which is its parent's when it has one. */
export function getRecordHref({ table, patientId, recordId, parentId }: RecordReference): string {
  if (table === 'patients') return getPatientHref(patientId);
  return `${getPatientHref(patientId)}/${ROUTE_SEGMENTS[table]}/${parentId ?? recordId}`;
}

/** Without `record`, returns the route of the whole patient's audit trail. */
export function getAuditHref(
  patientId: string,
  record?: Pick<RecordReference, 'table' | 'recordId'>,
): string {
  const href = `${getPatientHref(patientId)}/audit`;
  return record === undefined ? href : `${href}?table=${record.table}&recordId=${record.recordId}`;
}
