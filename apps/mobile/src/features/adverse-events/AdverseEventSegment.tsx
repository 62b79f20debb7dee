import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';

import { ShowStruckSwitch } from '@/features/records/strike/ShowStruckSwitch';
import { useCanEdit } from '@/features/records/useCanEdit';
import { type PatientChart } from '@/sync/local-records';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { Button, type ButtonAction } from '@/ui/Button';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { Notice } from '@/ui/feedback/Notice';
import { ScreenList } from '@/ui/screens/ScreenList';
import { ScreenScroll } from '@/ui/screens/ScreenScroll';
import { SectionHeader } from '@/ui/SectionHeader';
import { useNow } from '@/ui/useNow';

import { AdverseEventRow } from './AdverseEventRow';
import { buildEventListItems, type EventListItem, type EventSection } from './event-list-items';
import { useAdverseEvents } from './useAdverseEvents';
import { useSaeAlertWarning } from './useSaeAlertWarning';

export function AdverseEventSegment({ chart }: { chart: PatientChart }): ReactNode {
  const engine = useSyncEngine();
  const events = useAdverseEvents(chart);
  const canEdit = useCanEdit(chart.patient);
  const alertWarning = useSaeAlertWarning(chart.toxicities);
  const now = useNow();
  const [showsStruck, setShowsStruck] = useState(false);

  const addAction: ButtonAction = {
    label: 'Add AE',
    icon: 'add',
    onPress: () => router.navigate(`/forms/adverse-event?patientId=${chart.patient.id}`),
  };

  if (events.length === 0) {
    return (
      <ScreenScroll onRefresh={() => engine.syncNow()}>
        <EmptyState
          icon="adverseEvent"
          title="No adverse events"
          message="Each event appears here with its latest CTCAE grade."
          action={canEdit ? addAction : undefined}
        />
      </ScreenScroll>
    );
  }

  const sectionActions: Record<EventSection, ReactNode> = {
    Open: canEdit && <Button {...addAction} variant="tonal" isCompact />,
    Fatal: null,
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
      onRefresh={() => engine.syncNow()}
    />
  );
}
