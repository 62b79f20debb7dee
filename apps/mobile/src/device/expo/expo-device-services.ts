import { captureException } from '@sentry/react-native';

import type { DeviceServices } from '@/device/device-services';

import { expoDocuments } from './expo-documents';
import { expoHaptics } from './expo-haptics';
import { expoMailComposer } from './expo-mail-composer';
import { expoSecureStorage } from './expo-secure-storage';
import { PlatformDatePicker } from './PlatformDatePicker';

export const expoDeviceServices: DeviceServices = {
  secureStorage: expoSecureStorage,
  documents: expoDocuments,
  mailComposer: expoMailComposer,
  haptics: expoHaptics,
  reportCrash: captureException,
  DatePicker: PlatformDatePicker,
};
