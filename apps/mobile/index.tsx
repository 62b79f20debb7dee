import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { readAppConfiguration } from '@/device/read-app-configuration';
import { expoDeviceServices } from '@/device/expo/expo-device-services';

const configuration = readAppConfiguration();

function PhoneApp(): ReactElement {
  return <App services={expoDeviceServices} configuration={configuration} />;
}

registerRootComponent(PhoneApp);
