import { formatCount } from '@graftline/clinical';
import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';

import { listScoresAtStrike } from '@/features/adverse-events/adverse-event';
import { buildRoster } from '@/features/roster/patient-roster';
import { searchPatients } from '@/features/roster/search-patients';
import { useMrnIndex } from '@/features/roster/useMrnIndex';
import { formatPatientLabel } from '@/features/records/patient-label';
import { isEnrolled } from '@/features/records/is-enrolled';
import { usePatientList } from '@/sync/usePatientList';
import { useSiteDirectory } from '@/sync/useSiteDirectory';
import { Column } from '@/ui/Column';
import { DividedRows } from '@/ui/DividedRows';
import { Notice } from '@/ui/feedback/Notice';
import { SearchField } from '@/ui/inputs/SearchField';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/sheets/Sheet';
import { Text } from '@/ui/Text';

import { type EventSheetProps } from './event-props';

const MAX_LISTED_PATIENT_COUNT = 5;

/** Asks which patient a struck event belongs to, then opens the form that records it for them. */
export function ReentrySheet({ patient: sourcePatient, event, onClose }: EventSheetProps): ReactNode {
  const entries = usePatientList().data;
  const { studies } = useSiteDirectory();
  const [query, setQuery] = useState('');
  const mrnIndex = useMrnIndex(query);
  const roster = useMemo(() => buildRoster(entries.filter(({ patient }) => isEnrolled(patient))), [entries]);
  const matches = searchPatients(roster, { query, mrnIndex, studyId: null });
  const unlistedCount = matches.length - MAX_LISTED_PATIENT_COUNT;

  function openForm(patientId: string): void {
    router.navigate({
      pathname: '/forms/reenter-adverse-event',
      params: { patientId, sourcePatientId: sourcePatient.id, toxicityId: event.toxicity.id },
    });
  }

  return (
    <Sheet
      title="Enter again"
      message="Choose the right patient. The form opens with this event’s values, without its comments."
      closeLabel="Cancel"
      onClose={onClose}
    >
      {(closeSheet) => (
        <>
          {listScoresAtStrike(event.toxicity, event.scores).length > 1 && (
            <Notice message="This event had several grades. Enter the first now, and the others with New grade." />
          )}
          <SearchField
            label="Search patients"
            placeholder="Subject ID or initials"
            value={query}
            onChange={setQuery}
          />
          <Column>
            <DividedRows>
              {matches.slice(0, MAX_LISTED_PATIENT_COUNT).map(({ entry: { patient } }) => (
                <ListRow
                  key={patient.id}
                  icon="person"
                  title={formatPatientLabel(patient)}
                  subtitle={studies.find(({ id }) => id === patient.studyId)?.name}
                  value={patient.id === sourcePatient.id ? 'Same patient' : undefined}
                  onPress={() => closeSheet(() => openForm(patient.id))}
                />
              ))}
            </DividedRows>
          </Column>
          {matches.length === 0 && (
            <Text variant="meta">No matching patient. Check the subject ID or initials.</Text>
          )}
          {unlistedCount > 0 && (
            <Text variant="meta">Search to find {formatCount(unlistedCount, 'more patient')}.</Text>
          )}
        </>
      )}
    </Sheet>
  );
}
