import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';

import { useCanEdit } from '@/features/records/useCanEdit';
import { type PatientChart } from '@/sync/local-records';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ScreenList } from '@/ui/ScreenList';
import { ScreenScroll } from '@/ui/ScreenScroll';
import { SectionHeader } from '@/ui/SectionHeader';
import { SwitchRow } from '@/ui/SwitchRow';
import { useNow } from '@/ui/useNow';

import { AdverseEventRow } from './AdverseEventRow';
import { buildEventListItems, type EventListItem, type EventSection } from './event-list-items';
import { UnsentSaeNotice } from './UnsentSaeNotice';
import { useAdverseEvents } from './useAdverseEvents';
import { useHasUnsentSae } from './useHasUnsentSae';

export function AdverseEventSegment({ chart }: { chart: PatientChart }): ReactNode {
  const engine = useSyncEngine();
  const events = useAdverseEvents(chart);
  const canEdit = useCanEdit(chart.patient);
  const hasUnsentSae = useHasUnsentSae(chart.toxicities);
  const now = useNow();
  const [showsStruck, setShowsStruck] = useState(false);

  const addAction = {
    label: 'Add AE',
    icon: 'add',
    onPress: () => router.navigate(`/forms/adverse-event?patientId=${chart.patient.id}`),
  } as const;
  const sectionActions: Record<EventSection, ReactNode> = {
    Open: canEdit && <Button {...addAction} variant="tonal" isCompact />,
    Resolved: null,
    Struck: <SwitchRow label="Show struck" isOn={showsStruck} onChange={setShowsStruck} isCompact />,
  };

  function renderItem({ item }: { item: EventListItem }): ReactElement {
    if (item.type === 'event') return <AdverseEventRow event={item.event} now={now} />;
    return <SectionHeader title={item.key} count={item.eventCount} action={sectionActions[item.key]} />;
  }

  if (events.length === 0) {
    return (
      <ScreenScroll onRefresh={() => engine.syncNow()}>
        <EmptyState
          icon="adverseEvent"
          title="No adverse events"
          message="Each event recorded for this patient appears here with its latest CTCAE grade."
          action={canEdit ? addAction : undefined}
        />
      </ScreenScroll>
    );
  }
  return (
    <ScreenList
      data={buildEventListItems(events, showsStruck)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={hasUnsentSae ? <UnsentSaeNotice /> : null}
      onRefresh={() => engine.syncNow()}
    />
  );
}
