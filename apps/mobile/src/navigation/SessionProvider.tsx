import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { expoCryptoPrimitives } from '@/crypto/expo-crypto-primitives';
import { useAppConfiguration } from '@/device/AppConfigurationContext';
import type { DeviceServices } from '@/device/device-services';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import { getQueryCacheKey } from '@/session/query-client';
import { SessionStore } from '@/session/session-store';
import { SessionContext } from '@/session/SessionContext';
import { removeLocalCopy } from '@/sync/remove-local-copy';

async function removeLocalData({ documents, reportCrash }: DeviceServices, userId: string): Promise<void> {
  // A document that cannot be removed must not keep the local copy on the phone.
  await documents.removeDocuments(0).catch(reportCrash);
  await removeLocalCopy(AsyncStorage, userId);
  await AsyncStorage.removeItem(getQueryCacheKey(userId));
}

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { apiUrl } = useAppConfiguration();
  const services = useDeviceServices();
  const [store] = useState(
    () =>
      new SessionStore({
        connection: { baseUrl: apiUrl, fetch: (url, init) => fetch(url, init) },
        secureStorage: services.secureStorage,
        cryptoPrimitives: expoCryptoPrimitives,
        createId: randomUUID,
        removeLocalData: (userId) => removeLocalData(services, userId),
      }),
  );

  useEffect(() => {
    void store.restoreSession();
  }, [store]);

  return <SessionContext value={store}>{children}</SessionContext>;
}
