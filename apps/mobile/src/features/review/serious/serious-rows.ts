import { getSaeDeadline, isActive } from '@graftline/clinical';

import type { AdverseEvent } from '@/features/adverse-events/adverse-event';
import { buildRoster } from '@/features/roster/patient-roster';
import type { PatientListEntry } from '@/sync/local-records';

/** Locates a serious event by what the patient summary holds, so that listing the events reads no chart. */
export interface SeriousRow {
  id: string;
  patientId: string;
  isReported: boolean;
  /** Among the patient's reported events in creation order, or unreported ones in deadline order. */
  index: number;
}

export function countUnreportedEvents(patients: PatientListEntry[]): number {
  return patients.reduce((count, { summary }) => count + summary.saeDeadlines.length, 0);
}

/** Earliest deadline first. */
export function listUnreportedRows(patients: PatientListEntry[]): SeriousRow[] {
  return patients
    .flatMap(({ patient, summary }) =>
      summary.saeDeadlines.map((deadline, index) => ({ deadline, patientId: patient.id, index })),
    )
    .sort((left, right) => Date.parse(left.deadline) - Date.parse(right.deadline))
    .map(({ patientId, index }) => buildRow({ patientId, index, isReported: false }));
}

/** In the order of the Patients tab. */
export function listReportedRows(patients: PatientListEntry[]): SeriousRow[] {
  return buildRoster(patients.filter(({ summary }) => summary.saeCount > 0)).flatMap(
    ({ entry: { patient, summary } }) =>
      Array.from({ length: summary.saeCount - summary.saeDeadlines.length }, (_, index) =>
        buildRow({ patientId: patient.id, index, isReported: true }),
      ),
  );
}

/** Finds the row's event among `events`, which are those of its patient. */
export function findRowEvent(
  { isReported, index }: SeriousRow,
  events: AdverseEvent[],
): AdverseEvent | undefined {
  if (isReported) {
    return events.filter(
      ({ toxicity }) => isActive(toxicity) && toxicity.serious && toxicity.reportedAt !== null,
    )[index];
  }
  const unreportedEvents = events.flatMap((event) => {
    const deadline = getSaeDeadline(event.toxicity);
    return deadline === null ? [] : { event, deadlineMs: Date.parse(deadline) };
  });
  return unreportedEvents.sort((left, right) => left.deadlineMs - right.deadlineMs)[index]?.event;
}

function buildRow(row: Omit<SeriousRow, 'id'>): SeriousRow {
  return { ...row, id: `${row.patientId}/${row.isReported}/${row.index}` };
}
