import { type Patient, type Study } from '@/sync/local-records';
import { useSiteDirectory } from '@/sync/useSiteDirectory';

/** Returns undefined while a pull has delivered `patient` but not yet the page with its study. */
export function useStudy(patient: Patient): Study | undefined {
  return useSiteDirectory().studies.find((study) => study.id === patient.studyId);
}
