import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { useAppConfiguration } from '@/device/AppConfigurationContext';
import { useSessionStore } from '@/session/SessionContext';
import { useApiClient } from '@/session/useApiClient';
import { useCurrentMember } from '@/session/useCurrentMember';
import { connectLocalQueries } from '@/sync/local-queries';
import { createSyncApi } from '@/sync/sync-api';
import { openSyncEngine, type SyncEngine } from '@/sync/sync-engine';
import { startDeviceTriggers } from '@/sync/triggers/device-triggers';
import { getLiveUrl } from '@/sync/triggers/live-updates';

type EngineState =
  { status: 'opening' } | { status: 'open'; engine: SyncEngine } | { status: 'failed'; error: unknown };

/** Two engines on one outbox would overwrite each other's entries, so each opens after the last has stopped. */
let lastEngineStop = Promise.resolve();

/** Opens the member's engine on mount, and stops it on unmount or when the session ends. */
export function useEngineLifecycle(): { state: EngineState; retryOpening: () => void } {
  const { apiUrl } = useAppConfiguration();
  const client = useApiClient();
  const queryClient = useQueryClient();
  const sessionStore = useSessionStore();
  // The engine follows a role change by itself; opening it again would unmount every screen.
  const [user] = useState(useCurrentMember());
  const [state, setState] = useState<EngineState>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    /** Resolves to the function that stops the engine. */
    async function startEngine(): Promise<() => Promise<void>> {
      const api = createSyncApi(client);
      const engine = await openSyncEngine({
        user,
        storage: AsyncStorage,
        api,
        getTime: () => Date.now(),
        createId: randomUUID,
      });
      const disconnectQueries = connectLocalQueries(engine, queryClient);
      const stopTriggers = startDeviceTriggers(engine, {
        ...client,
        openSocket: () => new WebSocket(getLiveUrl(apiUrl)),
      });
      setState({ status: 'open', engine });
      return async () => {
        stopTriggers();
        await engine.stop();
        disconnectQueries();
      };
    }

    const start = lastEngineStop
      .then(startEngine)
      .catch((error: unknown) => setState({ status: 'failed', error }));

    function stopEngine(): Promise<void> {
      lastEngineStop = start.then((stop) => stop?.());
      return lastEngineStop;
    }

    const removeEndListener = sessionStore.addEndListener(stopEngine);
    return () => {
      removeEndListener();
      void stopEngine();
    };
  }, [apiUrl, attemptCount, client, queryClient, sessionStore, user]);

  return { state, retryOpening: () => setAttemptCount((count) => count + 1) };
}
