import { formatPatientLabel } from '@/features/records/patient-label';
import { isEnrolled } from '@/features/records/is-enrolled';
import type { PatientListEntry, Study } from '@/sync/local-records';
import type { Option } from '@/ui/option';

interface MoveTargets {
  options: Option<string>[];
  /** The patient with the source's study, subject ID and initials. Other initials may be another person. */
  suggestedPatientId: string | null;
}

export function listMoveTargets(
  entries: PatientListEntry[],
  studies: Study[],
  sourcePatientId: string,
): MoveTargets {
  const patients = entries.map((entry) => entry.patient);
  const source = patients.find(({ id }) => id === sourcePatientId);
  const targets = patients.filter((patient) => patient.id !== sourcePatientId && isEnrolled(patient));
  const suggestedPatient = targets.find(
    (target) =>
      target.studyId === source?.studyId &&
      formatPatientLabel(target).toUpperCase() === formatPatientLabel(source).toUpperCase(),
  );
  const options = targets.map((target) => {
    const studyName = studies.length > 1 && studies.find(({ id }) => id === target.studyId)?.name;
    return { value: target.id, label: [formatPatientLabel(target), studyName].filter(Boolean).join(' · ') };
  });
  return {
    options: options.sort((first, second) => (first.label < second.label ? -1 : 1)),
    suggestedPatientId: suggestedPatient?.id ?? null,
  };
}
