import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { expoDeviceServices } from '@/device/expo/expo-device-services';
import { readAppConfiguration } from '@/device/read-app-configuration';
import { startCrashReports } from '@/device/sentry/start-crash-reports';

const configuration = readAppConfiguration();
startCrashReports(configuration.sentryDsn);

function PhoneApp(): ReactElement {
  return <App services={expoDeviceServices} configuration={configuration} />;
}

registerRootComponent(PhoneApp);
