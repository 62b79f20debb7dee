import { type AdverseEvent, listAdverseEvents } from '@/features/adverse-events/adverse-event';
import type { AuditRow } from '@/features/documents/audit-rows';
import type { DocumentOrigin } from '@/features/documents/document-origin';
import type { SummarySection } from '@/features/summary/summary-sections';
import type { Member, Patient, PatientChart } from '@/sync/local-records';

type IdentifierField = 'mrnEnc' | 'mrnIndex' | 'dobEnc';

/** `never` makes the compiler refuse a whole `Patient` too. */
type SummaryPatient = Omit<Patient, IdentifierField> & Partial<Record<IdentifierField, never>>;

export interface SummaryChart extends Omit<PatientChart, 'patient'> {
  patient: SummaryPatient;
  adverseEvents: AdverseEvent[];
}

/** Has no MRN or date of birth in any form. */
export interface SummaryInput {
  chart: SummaryChart;
  sections: readonly SummarySection[];
  origin: DocumentOrigin;
  members: Member[];
  /** Read only by the audit section. */
  auditRows: AuditRow[];
}

export function toSummaryChart(chart: PatientChart, ctcaeVersion: string): SummaryChart {
  const { mrnEnc, mrnIndex, dobEnc, ...patient } = chart.patient;
  return { ...chart, patient, adverseEvents: listAdverseEvents(chart, ctcaeVersion) };
}
