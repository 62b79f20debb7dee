import Constants from 'expo-constants';
import { z } from 'zod';

import type { AppConfiguration } from './AppConfigurationContext';

const expoConfigSchema = z.object({
  version: z.string(),
  extra: z.object({
    apiUrl: z.string({ error: 'GRAFTLINE_API_URL was not set when the app was built' }),
    sentryDsn: z.string().optional(),
  }),
});

/** Reads the values that app.config.ts embeds in the build. */
export function readAppConfiguration(): AppConfiguration {
  const { version, extra } = expoConfigSchema.parse(Constants.expoConfig);
  return {
    apiUrl: extra.apiUrl.replace(/\/+$/, ''),
    appVersion: version,
    sentryDsn: extra.sentryDsn || null,
  };
}
