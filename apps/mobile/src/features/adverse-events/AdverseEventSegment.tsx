import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';

import { ShowStruckSwitch } from '@/features/records/strike/ShowStruckSwitch';
import { useCanEdit } from '@/features/records/useCanEdit';
import { type PatientChart } from '@/sync/local-records';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { Notice } from '@/ui/feedback/Notice';
import { ScreenList } from '@/ui/screens/ScreenList';
import { SectionHeader } from '@/ui/SectionHeader';
import { useNow } from '@/ui/useNow';

import { AdverseEventRow } from './AdverseEventRow';
import { buildEventListItems, type EventListItem, type EventSection } from './event-list-items';
import { useAdverseEvents } from './useAdverseEvents';
import { useSaeAlertWarning } from './useSaeAlertWarning';

const NO_EVENTS_STATE = (
  <EmptyState
    icon="adverseEvent"
    title="No adverse events"
    message="Each event recorded for this patient appears here with its latest CTCAE grade."
  />
);

export function AdverseEventSegment({ chart }: { chart: PatientChart }): ReactNode {
  const engine = useSyncEngine();
  const events = useAdverseEvents(chart);
  const canEdit = useCanEdit(chart.patient);
  const alertWarning = useSaeAlertWarning(chart.toxicities);
  const now = useNow();
  const [showsStruck, setShowsStruck] = useState(false);

  const openForm = (): void => router.navigate(`/forms/adverse-event?patientId=${chart.patient.id}`);
  const sectionActions: Record<EventSection, ReactNode> = {
    Open: canEdit && <Button label="Add AE" icon="add" variant="tonal" isCompact onPress={openForm} />,
    Resolved: null,
    Struck: <ShowStruckSwitch isOn={showsStruck} onChange={setShowsStruck} />,
  };

  function renderItem({ item }: { item: EventListItem }): ReactElement {
    if (item.type === 'event') return <AdverseEventRow event={item.event} now={now} />;
    return <SectionHeader title={item.key} count={item.eventCount} action={sectionActions[item.key]} />;
  }

  return (
    <ScreenList
      data={buildEventListItems(events, showsStruck)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={
        alertWarning === null ? null : <Notice tone="error" icon="warning" message={alertWarning} />
      }
      ListFooterComponent={events.length === 0 ? NO_EVENTS_STATE : null}
      onRefresh={() => engine.syncNow()}
    />
  );
}
