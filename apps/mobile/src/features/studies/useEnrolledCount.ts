import { usePatientList } from '@/sync/usePatientList';

/** Returns undefined until the patient list has been read. */
export function useEnrolledCount(studyId: string | undefined): number | undefined {
  return usePatientList().data?.filter(
    ({ patient }) => patient.studyId === studyId && patient.status === 'active',
  ).length;
}
