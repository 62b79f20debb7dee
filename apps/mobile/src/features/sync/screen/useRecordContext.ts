import { getDisplayTerm } from '@graftline/clinical';

import { findRecord, getCtcaeVersion } from '@/features/records/find-record';
import { formatPatientLabel } from '@/features/records/patient-label';
import type { FieldValues } from '@/sync/edits';
import type { LocalRecord, RecordTable } from '@/sync/local-records';
import { usePatientChart } from '@/sync/usePatientChart';
import { useSiteDirectory } from '@/sync/useSiteDirectory';

interface RecordContext {
  /** Undefined while the chart loads, or if the phone no longer has the record. */
  record: LocalRecord | undefined;
  /** The record's `toxicityId` or `courseId`. */
  parentId: string | null;
  patientLabel: string | null;
  /** The term of the record if it is a toxicity, or of its toxicity. */
  term: string | null;
  ctcaeVersion: string;
}

/** Looks up the record that an outbox item changes, with what users identify it by. */
export function useRecordContext(item: {
  table: RecordTable;
  patientId: string;
  recordId: string;
}): RecordContext {
  const { data: chart = null } = usePatientChart(item.patientId);
  const ctcaeVersion = getCtcaeVersion(chart, useSiteDirectory());
  const record = findRecord(chart, item.table, item.recordId);
  const { toxicityId, courseId }: FieldValues = record ?? {};
  const toxicity = chart?.toxicities.find(({ id }) => id === (toxicityId ?? item.recordId));
  return {
    record,
    parentId: toxicityId ?? courseId ?? null,
    patientLabel: chart ? formatPatientLabel(chart.patient) : null,
    term: toxicity ? getDisplayTerm(toxicity, ctcaeVersion) : null,
    ctcaeVersion,
  };
}
