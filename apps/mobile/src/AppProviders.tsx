import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppConfigurationContext, type AppConfiguration } from '@/device/AppConfigurationContext';
import type { DeviceServices } from '@/device/device-services';
import { DeviceServicesContext } from '@/device/DeviceServicesContext';
import { CrashBoundary } from '@/features/crash/CrashBoundary';
import { AppSwitcherCover } from '@/features/privacy/AppSwitcherCover';

/** What an entry point passes to the app. */
export interface AppDependencies {
  services: DeviceServices;
  configuration: AppConfiguration;
}

export function AppProviders({
  services,
  configuration,
  children,
}: PropsWithChildren<AppDependencies>): ReactNode {
  return (
    <AppConfigurationContext value={configuration}>
      <DeviceServicesContext value={services}>
        <GestureHandlerRootView>
          <CrashBoundary onCrash={services.reportCrash}>{children}</CrashBoundary>
          <AppSwitcherCover />
        </GestureHandlerRootView>
      </DeviceServicesContext>
    </AppConfigurationContext>
  );
}
