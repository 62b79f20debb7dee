import { formatNumber, isActive } from '@graftline/clinical';
import { type ReactNode, useMemo, useState } from 'react';

import { countUnreportedEvents } from '@/features/review/serious/serious-rows';
import { SeriousEventList } from '@/features/review/serious/SeriousEventList';
import { countUnsignedEvents } from '@/features/review/to-sign/unsigned-patients';
import { UnsignedEventList } from '@/features/review/to-sign/UnsignedEventList';
import { FirstSyncProgress } from '@/features/sync/FirstSyncProgress';
import { RejectedChangesNotice } from '@/features/sync/RejectedChangesNotice';
import { WrongClockNotice } from '@/features/sync/WrongClockNotice';
import type { PatientListEntry } from '@/sync/local-records';
import { usePatientList } from '@/sync/usePatientList';
import { useSyncStatus } from '@/sync/useSyncStatus';
import { ScreenSection } from '@/ui/screens/ScreenSection';
import { TabScreen } from '@/ui/screens/TabScreen';
import { SegmentTabs } from '@/ui/SegmentTabs';

import { RecentEditList } from './RecentEditList';

type Segment = 'recentEdits' | 'toSign' | 'serious';

export function ActivityScreen(): ReactNode {
  const [segment, setSegment] = useState<Segment>('recentEdits');
  const allPatients = usePatientList().data;
  const patients = useMemo(() => allPatients.filter(({ patient }) => isActive(patient)), [allPatients]);

  return (
    <TabScreen title="Activity">
      <ScreenSection>
        <SegmentTabs
          options={[
            { value: 'recentEdits', label: 'Recent edits' },
            { value: 'toSign', label: formatTabLabel('To sign', countUnsignedEvents(patients)) },
            { value: 'serious', label: formatTabLabel('Serious', countUnreportedEvents(patients)) },
          ]}
          value={segment}
          onChange={setSegment}
        />
        <RejectedChangesNotice />
        <WrongClockNotice />
      </ScreenSection>
      <SegmentContent segment={segment} patients={patients} />
    </TabScreen>
  );
}

function SegmentContent({
  segment,
  patients,
}: {
  segment: Segment;
  patients: PatientListEntry[];
}): ReactNode {
  const { hasCompletedFirstSync } = useSyncStatus();
  if (segment === 'recentEdits') return <RecentEditList />;
  // A partial copy would suggest that nothing is due.
  if (!hasCompletedFirstSync) return <FirstSyncProgress />;
  return segment === 'toSign' ? (
    <UnsignedEventList patients={patients} />
  ) : (
    <SeriousEventList patients={patients} />
  );
}

function formatTabLabel(name: string, count: number): string {
  return count === 0 ? name : `${name} · ${formatNumber(count)}`;
}
