import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { OfflineBanner } from '@/features/sync/OfflineBanner';
import { TabBar } from '@/ui/TabBar';
import { TabsFrame } from '@/ui/TabsFrame';

const TABS = {
  '(patients)': { label: 'Patients', icon: 'patients' },
  '(activity)': { label: 'Activity', icon: 'history' },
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
