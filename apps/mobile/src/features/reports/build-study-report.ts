import {
  type EventFilter,
  type EventTable,
  EventTally,
  type GvhdTable,
  type ReportPatient,
  tallyAcuteGvhd,
  tallyChronicGvhd,
  toReportPatient,
} from '@graftline/clinical';

import { mapInBatches, type TaskControl } from '@/features/documents/map-in-batches';
import { requireChart } from '@/features/documents/require-chart';
import type { PatientListEntry, Study } from '@/sync/local-records';
import type { SyncEngine } from '@/sync/sync-engine';

import { describeUnsentChanges, listEnrolledPatients } from './study-patients';

export const EVENT_COUNTING_RULE =
  'Each patient counts once in a row, at their worst grade. Percentages are of all enrolled patients. Struck records are left out, and so are baseline conditions that did not worsen.';

export const GVHD_COUNTING_RULE =
  'Each patient counts once, at their highest result. A partial assessment counts by the organs that were assessed.';

export interface StudyReport {
  filters: readonly EventFilter[];
  enrolledCount: number;
  events: EventTable;
  /** `filters` do not apply to these. */
  gvhdTables: GvhdTable[];
  unsentWarning: string | null;
}

/** The engine replaces a patient's list entry whenever the chart changes, so a cached value is never stale. */
export type ReportCache = WeakMap<PatientListEntry, ReportPatient>;

interface ReportRequest {
  study: Study;
  filters: readonly EventFilter[];
  /** Pass the same cache again to read only the charts that have changed since. */
  cache?: ReportCache;
}

export async function buildStudyReport(
  engine: SyncEngine,
  { study, filters, cache = new WeakMap() }: ReportRequest,
  control: TaskControl,
): Promise<StudyReport> {
  async function readPatient(entry: PatientListEntry): Promise<ReportPatient> {
    const patient = cache.get(entry) ?? toReportPatient(await requireChart(engine, entry.patient.id));
    cache.set(entry, patient);
    return patient;
  }

  const unsentWarning = describeUnsentChanges(engine, study.id);
  const eventTally = new EventTally(study.ctcaeVersion, filters);
  const patients: ReportPatient[] = [];
  for await (const patient of mapInBatches(listEnrolledPatients(engine, study.id), readPatient, control)) {
    eventTally.addPatient(patient.events);
    patients.push(patient);
  }
  return {
    filters,
    enrolledCount: patients.length,
    events: eventTally.getTable(),
    gvhdTables: [tallyAcuteGvhd(patients, study.acuteCriteria), tallyChronicGvhd(patients)],
    unsentWarning,
  };
}
