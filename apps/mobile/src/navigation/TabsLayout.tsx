import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { OfflineBanner } from '@/features/sync/OfflineBanner';
import { TabBar } from '@/ui/screens/TabBar';
import { TabsFrame } from '@/ui/screens/TabsFrame';

// A link to a shared screen opens in the alphabetically first group, which must be (patients).
const TABS = {
  '(patients)': { label: 'Patients', icon: 'patients' },
  '(site-activity)': { label: 'Activity', icon: 'history' },
  '(settings)': { label: 'Settings', icon: 'settings' },
} as const;

export function TabsLayout(): ReactNode {
  return (
    <TabsFrame banner={<OfflineBanner />}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} tabs={TABS} />}>
        {Object.keys(TABS).map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </TabsFrame>
  );
}
