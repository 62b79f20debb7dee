import { fetchPatientAuditRows, type RecordSource, requireSync } from '@/features/documents/audit-rows';
import { getDocumentOrigin } from '@/features/documents/document-origin';
import { requireChart } from '@/features/documents/require-chart';

import { type SummaryInput, toSummaryChart } from './pdf/summary-input';
import type { SummarySection } from './summary-sections';

interface SummaryRequest {
  patientId: string;
  sections: readonly SummarySection[];
  authorName: string;
}

/** Uses the network only for the audit section. */
export async function readSummaryInput(
  source: RecordSource,
  { patientId, sections, authorName }: SummaryRequest,
): Promise<SummaryInput> {
  const { engine } = source;
  const includesAudit = sections.includes('audit');
  if (includesAudit) await requireSync(engine);

  const chart = await requireChart(engine, patientId);
  const origin = getDocumentOrigin(engine, chart.patient.studyId, authorName);
  return {
    chart: toSummaryChart(chart, origin.study.ctcaeVersion),
    sections,
    origin,
    members: engine.getSiteDirectory().members,
    auditRows: includesAudit ? await fetchPatientAuditRows(source, chart) : [],
  };
}
