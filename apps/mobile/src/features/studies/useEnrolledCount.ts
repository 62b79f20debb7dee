import { isEnrolled } from '@/features/records/is-enrolled';
import { usePatientList } from '@/sync/usePatientList';

export function useEnrolledCount(studyId: string | undefined): number {
  const entries = usePatientList().data;
  return entries.filter(({ patient }) => patient.studyId === studyId && isEnrolled(patient)).length;
}
