import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';

import mobilePackage from '../../apps/mobile/package.json';
import { PhoneFrame } from './PhoneFrame';
import { PREVIEW_SETTING_KEYS } from './preview-settings';
import { browserDeviceServices } from './stand-ins/browser-device-services';
import { trackFontScale } from './stand-ins/browser-font-scale';

const MAX_PHONE_WIDTH = 500;

const configuration = {
  apiUrl:
    localStorage.getItem(PREVIEW_SETTING_KEYS.apiUrl) ??
    `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
  appVersion: mobilePackage.version,
  sentryDsn: null,
};

function PreviewApp(): ReactElement {
  return <App services={browserDeviceServices} configuration={configuration} />;
}

trackFontScale();
registerRootComponent(window.innerWidth > MAX_PHONE_WIDTH ? PhoneFrame : PreviewApp);
