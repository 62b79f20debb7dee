import timers from 'node:timers';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { act, configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import type { Role } from '@/api/api-types';
import { createAuthorizedClient } from '@/api/authorized-client';
import { AppProviders } from '@/AppProviders';
import type { DeviceServices } from '@/device/device-services';
import type { PushItem } from '@/sync/protocol/messages';

import { SITE_KEY, USERS } from '../in-memory-server/fixed-site';
import { createInMemoryServer, type InMemoryServer } from '../in-memory-server/in-memory-server';
import { storeCredentials } from '../stand-ins/memory-secure-storage';
import { createMockDeviceServices } from './mock-device-services';

const CONFIGURATION = { apiUrl: 'http://127.0.0.1', appVersion: '0.0.0', sentryDsn: null };

// Loading the routes at import keeps their transformation, a minute on a cold cache, out of a test's timeout.
const routeContext = getMockContext('apps/mobile/app');
for (const routePath of routeContext.keys()) routeContext(routePath);

// React Native loads its own components lazily, during a suite's first query.
configure({ asyncUtilTimeout: 20_000 });

// The query persister cannot cancel its throttled write, which would keep a Jest worker alive for up to a second.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  ...timers,
  setTimeout: (callback, delayMs) => timers.setTimeout(callback, delayMs).unref(),
});

/** FlashList sets state in an animation frame, which React reports unless it runs inside `act`. */
function requestAnimationFrame(callback: (time: number) => void): ReturnType<typeof setTimeout> {
  return setTimeout(() => act(() => void callback(Date.now())));
}

/** A WebSocket that never connects: the in-memory server has no live updates. */
class IdleWebSocket extends EventTarget {
  close(): void {}
}

interface RenderAppOptions {
  path?: string;
  /** The signed-in user's role, or null to start signed out. */
  role?: Role | null;
  isUnlocked?: boolean;
  /** What the coordinator has pushed before the app starts. */
  items?: PushItem[];
  server?: InMemoryServer;
  services?: DeviceServices;
}

/** Renders the app's real routes on an empty phone, against the in-memory server and with real timers. */
export async function renderApp({
  path = '/',
  role = 'coordinator',
  isUnlocked = true,
  items = [],
  server = createInMemoryServer(),
  services = createMockDeviceServices(),
}: RenderAppOptions = {}): Promise<{ server: InMemoryServer; services: DeviceServices }> {
  await AsyncStorage.clear();
  Object.assign(globalThis, { fetch: server.fetch, WebSocket: IdleWebSocket, requestAnimationFrame });

  const connection = { baseUrl: CONFIGURATION.apiUrl, fetch: server.fetch };
  const coordinatorSession = server.startSession(USERS.coordinator);
  await createAuthorizedClient(connection, coordinatorSession).post('/sync', {
    body: { userId: USERS.coordinator.id, historyId: null, items },
  });
  if (role !== null) {
    const session = server.startSession(USERS[role]);
    await storeCredentials(services.secureStorage, session, isUnlocked ? SITE_KEY : null);
  }

  render(
    <AppProviders services={services} configuration={CONFIGURATION}>
      <ExpoRoot context={routeContext} location={path} />
    </AppProviders>,
  );
  return { server, services };
}
