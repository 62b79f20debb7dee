import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { SyncEngine } from '../sync-engine';
import type { LiveConnection } from './live-updates';
import { startSyncTriggers } from './sync-triggers';

// By default NetInfo polls a Google URL. A sync is the app's own test of reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Runs the sync triggers while the app is in the foreground. Returns the function that stops them. */
export function startDeviceTriggers(engine: SyncEngine, connection: LiveConnection): () => void {
  let stopSyncTriggers: (() => void) | null = null;
  let isInBackground = AppState.currentState === 'background';
  let isDisconnected = false;

  function restartSyncTriggers(): void {
    stopSyncTriggers?.();
    // They also run while NetInfo reports no network, because that report can be wrong.
    stopSyncTriggers = isInBackground ? null : startSyncTriggers(engine, connection);
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (isInBackground === (appState === 'background')) return;
    isInBackground = appState === 'background';
    restartSyncTriggers();
  });
  const removeNetInfoListener = NetInfo.addEventListener(({ isConnected }) => {
    const wasDisconnected = isDisconnected;
    isDisconnected = isConnected === false;
    if (isDisconnected) engine.reportDisconnection();
    else if (wasDisconnected) restartSyncTriggers();
  });
  restartSyncTriggers();

  return () => {
    appStateSubscription.remove();
    removeNetInfoListener();
    stopSyncTriggers?.();
  };
}
