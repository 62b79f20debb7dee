import { isEnrolled } from '@/features/records/study-data';
import { usePatientList } from '@/sync/usePatientList';

/** Returns undefined until the patient list has been read. */
export function useEnrolledCount(studyId: string | undefined): number | undefined {
  return usePatientList().data?.filter(({ patient }) => patient.studyId === studyId && isEnrolled(patient))
    .length;
}
