import { CTCAE_VERSION, getDisplayTerm } from '@graftline/clinical';

import type { LocalRecord, PatientChart, RecordTable, SiteDirectory } from '@/sync/local-records';

export function findRecord(
  chart: PatientChart | null,
  table: RecordTable,
  recordId: string,
): LocalRecord | undefined {
  return table === 'patients' ? chart?.patient : chart?.[table].find(({ id }) => id === recordId);
}

export function getCtcaeVersion(chart: PatientChart | null, { studies }: SiteDirectory): string {
  return studies.find(({ id }) => id === chart?.patient.studyId)?.ctcaeVersion ?? CTCAE_VERSION;
}

/** Returns the term if `recordId` is a `toxicityId`, the drug if it is a `courseId`, and otherwise null. */
export function findTermOrDrug(
  chart: PatientChart | null,
  directory: SiteDirectory,
  recordId: string,
): string | null {
  const toxicity = chart?.toxicities.find(({ id }) => id === recordId);
  if (toxicity) return getDisplayTerm(toxicity, getCtcaeVersion(chart, directory));
  return chart?.drugCourses.find(({ courseId }) => courseId === recordId)?.drug ?? null;
}
