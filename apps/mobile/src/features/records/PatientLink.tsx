import { router, useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { type Patient } from '@/sync/local-records';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

import { getPatientHref } from './record-routes';

const PATIENT_ROUTE_NAME = 'patients/[patientId]/index';

/** Links a record to its patient when Back does not lead there, as in a record opened from Activity. */
export function PatientLink({ patient }: { patient: Patient }): ReactNode {
  const navigation = useNavigation();
  const [isOpenedFromPatient] = useState(() =>
    navigation.getState()?.routes.some(({ name }) => name === PATIENT_ROUTE_NAME),
  );
  if (isOpenedFromPatient) return null;

  return (
    <ListGroup>
      <ListRow
        icon="person"
        title="Open patient"
        onPress={() => router.navigate(getPatientHref(patient.id))}
      />
    </ListGroup>
  );
}
