import {
  fetchPatientAuditRows,
  fetchStudyAuditRows,
  type RecordSource,
  requireSync,
} from '@/features/documents/audit-rows';
import { getStudyCode } from '@/features/documents/document-origin';
import { buildFileName } from '@/features/documents/file-name';
import { mapInBatches, type TaskControl } from '@/features/documents/map-in-batches';
import { requireChart } from '@/features/documents/require-chart';
import {
  describeUnsentChanges,
  listEnrolledPatients,
  listStudyPatients,
} from '@/features/reports/study-patients';
import type { Patient, PatientChart, PatientListEntry, Study } from '@/sync/local-records';
import type { SyncEngine } from '@/sync/sync-engine';

import { ADVERSE_EVENT_COLUMNS, listGradePeriodRows } from './adverse-event-columns';
import { AUDIT_COLUMNS } from './audit-columns';
import { DRUG_COLUMNS, listDoseRows } from './drug-columns';
import { BYTE_ORDER_MARK, type CsvColumns, type CsvValue, formatCsvLine, formatCsvRows } from './format-csv';
import { ACUTE_COLUMNS, CHRONIC_COLUMNS, listAssessmentRows } from './gvhd-columns';

export const CSV_KINDS = ['adverse-events', 'acute-gvhd', 'chronic-gvhd', 'drugs', 'audit-trail'] as const;
export type CsvKind = (typeof CSV_KINDS)[number];

interface CsvRequest {
  source: RecordSource;
  study: Study;
  control: TaskControl;
}

/** Yields the heading line, then one chunk for each patient. Only the audit trail uses the network. */
export function generateStudyCsv(kind: CsvKind, request: CsvRequest): AsyncGenerator<string> {
  switch (kind) {
    case 'adverse-events':
      return generateRecordCsv(request, ADVERSE_EVENT_COLUMNS, listGradePeriodRows);
    case 'acute-gvhd':
      return generateRecordCsv(request, ACUTE_COLUMNS, ({ acuteAssessments, patient }) =>
        listAssessmentRows(acuteAssessments, patient.transplantDate),
      );
    case 'chronic-gvhd':
      return generateRecordCsv(request, CHRONIC_COLUMNS, ({ chronicAssessments, patient }) =>
        listAssessmentRows(chronicAssessments, patient.transplantDate),
      );
    case 'drugs':
      return generateRecordCsv(request, DRUG_COLUMNS, listDoseRows);
    case 'audit-trail':
      return generateAuditCsv(request);
  }
}

/** An unsent strike removes a row, which no column can show, so the name says that the phone has unsent changes. */
export function buildCsvFileName(kind: CsvKind, engine: SyncEngine, study: Study): string {
  const suffixes = describeUnsentChanges(engine, study.id) === null ? [] : ['not-synced'];
  return buildFileName([getStudyCode(study), kind, ...suffixes], 'csv');
}

async function* generateRecordCsv<Row>(
  { source: { engine }, study, control }: CsvRequest,
  columns: CsvColumns<Row>,
  listRows: (chart: PatientChart, study: Study) => Row[],
): AsyncGenerator<string> {
  async function formatPatient({ patient }: PatientListEntry): Promise<string> {
    const chart = await requireChart(engine, patient.id);
    return formatCsvRows(listIdentifiers(study, patient), columns, listRows(chart, study));
  }

  yield formatHeadings(columns);
  yield* mapInBatches(listEnrolledPatients(engine, study.id), formatPatient, control);
}

/** Fetches by patient: a page of the whole study's trail would need most of the charts to describe it. */
async function* generateAuditCsv({ source, study, control }: CsvRequest): AsyncGenerator<string> {
  async function formatPatient({ patient }: PatientListEntry): Promise<string> {
    const rows = await fetchPatientAuditRows(source, await requireChart(source.engine, patient.id));
    return formatCsvRows(listIdentifiers(study, patient), AUDIT_COLUMNS, rows);
  }

  await requireSync(source.engine);
  yield formatHeadings(AUDIT_COLUMNS);
  yield formatCsvRows(
    listIdentifiers(study, null),
    AUDIT_COLUMNS,
    await fetchStudyAuditRows(source, study.id),
  );
  yield* mapInBatches(listStudyPatients(source.engine, study.id), formatPatient, control);
}

function formatHeadings<Row>(columns: CsvColumns<Row>): string {
  return BYTE_ORDER_MARK + formatCsvLine(['STUDYID', 'USUBJID', ...Object.keys(columns)]);
}

/** A spreadsheet reads `001017` as 1017 and `2701-01` as a date, but leaves any text with an underscore as it is. */
function listIdentifiers(study: Study, patient: Patient | null): CsvValue[] {
  const studyCode = getStudyCode(study);
  return [studyCode, patient && `${studyCode}_${patient.subjectId}`];
}
