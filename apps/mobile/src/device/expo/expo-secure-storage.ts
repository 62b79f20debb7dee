import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';

import type { SecureStorage } from '@/device/device-services';

// Keeps tokens and the site key out of backups that could be restored to another phone.
const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

function waitUntilActive(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/** A locked iPhone refuses keychain calls, which callers would take for a missing session or site key. */
async function retryInForeground<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (AppState.currentState === 'active') throw error;
    await waitUntilActive();
    return operation();
  }
}

export const expoSecureStorage: SecureStorage = {
  getItem: (key) => retryInForeground(() => SecureStore.getItemAsync(key, options)),
  setItem: (key, value) => retryInForeground(() => SecureStore.setItemAsync(key, value, options)),
  removeItem: (key) => retryInForeground(() => SecureStore.deleteItemAsync(key, options)),
};
