import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChartFormLoader } from '@/features/records/forms/ChartFormLoader';
import { FirstSyncProgress } from '@/features/sync/FirstSyncProgress';
import { useCurrentMember } from '@/session/useCurrentMember';
import type { Patient } from '@/sync/local-records';
import { usePatientList } from '@/sync/usePatientList';
import { useSiteDirectory } from '@/sync/useSiteDirectory';
import { NoPermissionState } from '@/ui/feedback/NoPermissionState';
import { DetailScreen } from '@/ui/screens/DetailScreen';

import { findNewestPatient, listEnrolledPatients } from './enrolled-patients';
import { PatientForm } from './PatientForm';

/** Corrects the route's `patientId`, or enrolls a new patient, by default in the route's `studyId`. */
export function PatientFormScreen(): ReactNode {
  const { patientId } = useLocalSearchParams<{ patientId?: string }>();
  if (patientId === undefined) return <PatientFormLoader title="New patient" patient={null} />;

  const title = 'Edit patient';
  return (
    <ChartFormLoader title={title}>
      {({ patient }) => <PatientFormLoader title={title} patient={patient} />}
    </ChartFormLoader>
  );
}

function PatientFormLoader({ title, patient }: { title: string; patient: Patient | null }): ReactNode {
  const { studyId } = useLocalSearchParams<{ studyId?: string }>();
  const { canWrite } = useCurrentMember();
  const { studies } = useSiteDirectory();
  const enrolledPatients = listEnrolledPatients(usePatientList().data);
  const preferredStudyId = studyId ?? findNewestPatient(enrolledPatients)?.studyId;
  const preselectedStudy = studies.find(({ id }) => id === preferredStudyId) ?? studies[0];
  const initialStudyId = patient?.studyId ?? preselectedStudy?.id;

  if (canWrite && initialStudyId !== undefined) {
    return (
      <PatientForm
        title={title}
        patient={patient}
        initialStudyId={initialStudyId}
        studies={studies}
        enrolledPatients={enrolledPatients}
      />
    );
  }
  return (
    <DetailScreen title={title} backIcon="close">
      {canWrite ? (
        <FirstSyncProgress />
      ) : (
        <NoPermissionState message="Monitors can read records, but not enroll patients. Ask an admin if you need another role." />
      )}
    </DetailScreen>
  );
}
