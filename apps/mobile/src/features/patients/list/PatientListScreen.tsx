import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { RejectedChangesNotice } from '@/features/sync/RejectedChangesNotice';
import { WrongClockNotice } from '@/features/sync/WrongClockNotice';
import { useCurrentMember } from '@/session/useCurrentMember';
import { useIdentifierCipher } from '@/session/useIdentifierCipher';
import { usePatientList } from '@/sync/usePatientList';
import { useSyncStatus } from '@/sync/useSyncStatus';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/feedback/Notice';
import { SearchField } from '@/ui/inputs/SearchField';
import { ScreenSection } from '@/ui/screens/ScreenSection';
import { TabScreen } from '@/ui/screens/TabScreen';

import { NoPatientsState } from './NoPatientsState';
import { PatientList } from './PatientList';

export function PatientListScreen(): ReactNode {
  const { canWrite } = useCurrentMember();
  const isUnlocked = useIdentifierCipher() !== null;
  const { hasCompletedFirstSync } = useSyncStatus();
  const entries = usePatientList().data;
  const hasPatients = entries.length > 0;
  const [query, setQuery] = useState('');
  const [studyId, setStudyId] = useState<string | null>(null);

  function openPatientForm(): void {
    // A leftover search would hide the new patient.
    setQuery('');
    router.navigate({ pathname: '/forms/patient', params: studyId === null ? {} : { studyId } });
  }

  return (
    <TabScreen
      title="Patients"
      action={canWrite && <Button isCompact icon="add" label="Add" onPress={openPatientForm} />}
    >
      <ScreenSection>
        <RejectedChangesNotice />
        <WrongClockNotice />
        {hasPatients && !hasCompletedFirstSync && (
          <Notice icon="sync" message="Still downloading. Grades and counts may be incomplete." />
        )}
        {hasPatients && (
          <SearchField
            label="Search patients"
            placeholder={isUnlocked ? 'Subject ID, initials or MRN' : 'Subject ID or initials'}
            value={query}
            onChange={setQuery}
          />
        )}
      </ScreenSection>
      {hasPatients ? (
        <PatientList entries={entries} query={query} studyId={studyId} onStudyChange={setStudyId} />
      ) : (
        <NoPatientsState onAdd={openPatientForm} />
      )}
    </TabScreen>
  );
}
