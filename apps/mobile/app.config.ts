import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const BRAND_COLOR = '#09534F';
const APPLICATION_ID = 'org.graftline.app';

const config: ExpoConfig = {
  name: 'Graftline',
  slug: 'graftline',
  scheme: 'graftline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // From Android 12, a transfer to a new phone ignores allowBackup. This plugin's rules leave databases out.
    ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
    ['./plugins/with-launch-background', { color: BRAND_COLOR }],
    './plugins/with-secure-window',
    './plugins/with-storage-size',
  ],
  extra: { apiUrl: process.env.GRAFTLINE_API_URL, sentryDsn: process.env.GRAFTLINE_SENTRY_DSN },
};

export default config;
