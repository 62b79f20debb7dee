import { createContext, useContext } from 'react';

export interface AppConfiguration {
  /** The API's base address, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  /** Null turns crash reports off. */
  sentryDsn: string | null;
}

export const AppConfigurationContext = createContext<AppConfiguration | null>(null);

export function useAppConfiguration(): AppConfiguration {
  const configuration = useContext(AppConfigurationContext);
  if (configuration === null) {
    throw new Error('useAppConfiguration was called outside AppConfigurationContext');
  }
  return configuration;
}
