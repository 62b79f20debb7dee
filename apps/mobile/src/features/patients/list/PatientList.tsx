import { isActive } from '@graftline/clinical';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { formatStudyLabel } from '@/features/patients/study-label';
import { ShowStruckSwitch } from '@/features/records/strike/ShowStruckSwitch';
import type { PatientListEntry } from '@/sync/local-records';
import { useSiteDirectory } from '@/sync/useSiteDirectory';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { ScreenList } from '@/ui/screens/ScreenList';
import { SectionHeader } from '@/ui/SectionHeader';
import { useNow } from '@/ui/useNow';

import { buildListItems, isSectionItem, type PatientListItem } from './list-items';
import { NoMatchState } from './NoMatchState';
import { buildRoster } from '@/features/roster/patient-roster';
import { PatientRow } from './PatientRow';
import { searchPatients } from '@/features/roster/search-patients';
import { StruckPatientRow } from './StruckPatientRow';
import { StudyFilter } from './StudyFilter';
import { useMrnIndex } from '@/features/roster/useMrnIndex';

interface PatientListProps {
  entries: PatientListEntry[];
  query: string;
  studyId: string | null;
  onStudyChange: (studyId: string | null) => void;
}

const getItemKey = (item: PatientListItem): string => (isSectionItem(item) ? item.section : item.patient.id);
const getItemType = (item: PatientListItem): string =>
  isSectionItem(item) ? 'section' : item.patient.status;

export function PatientList({ entries, query, studyId, onStudyChange }: PatientListProps): ReactNode {
  const engine = useSyncEngine();
  const { studies } = useSiteDirectory();
  const now = useNow();
  const mrnIndex = useMrnIndex(query);
  const [showsStruck, setShowsStruck] = useState(false);
  const listRef = useRef<FlashListRef<PatientListItem>>(null);

  const roster = useMemo(() => buildRoster(entries), [entries]);
  const items = useMemo(
    () => buildListItems(searchPatients(roster, { query, mrnIndex, studyId }), showsStruck),
    [roster, query, mrnIndex, studyId, showsStruck],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderItem({ item }: { item: PatientListItem }): ReactElement {
    if (isSectionItem(item)) {
      const struckSwitch = <ShowStruckSwitch isOn={showsStruck} onChange={setShowsStruck} />;
      return (
        <SectionHeader
          title={item.title}
          count={item.patientCount}
          action={item.section === 'struck' && struckSwitch}
        />
      );
    }
    if (!isActive(item.patient)) return <StruckPatientRow entry={item} />;
    const study = studies.find(({ id }) => id === item.patient.studyId);
    return <PatientRow entry={item} studyLabel={study && formatStudyLabel(study)} now={now} />;
  }

  return (
    <ScreenList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      onRefresh={() => engine.syncNow()}
      ListHeaderComponent={
        studies.length > 1 ? (
          <StudyFilter studies={studies} studyId={studyId} onChange={onStudyChange} />
        ) : null
      }
      ListEmptyComponent={
        <NoMatchState
          isSearching={query.trim() !== ''}
          onShowAllStudies={studyId === null ? undefined : () => onStudyChange(null)}
        />
      }
    />
  );
}
