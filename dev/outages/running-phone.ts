import { randomUUID } from 'node:crypto';

import type { Session } from '@/api/api-types';
import { createAuthorizedClient } from '@/api/authorized-client';
import { createSyncApi, type SyncApi } from '@/sync/sync-api';
import { openSyncEngine, type SyncEngine } from '@/sync/sync-engine';
import type { LiveSocket } from '@/sync/triggers/live-updates';
import { startSyncTriggers } from '@/sync/triggers/sync-triggers';

import { openLiveSocket } from '../stand-ins/node-live-socket';
import { MemoryStorage } from '../testing/sync/memory-storage';

/** The app's engine with its timers and socket, so that a test never has to start a sync. */
export interface RunningPhone {
  engine: SyncEngine;
  /** The `recordId` of each item that the server acknowledged, once for each acknowledgment. */
  acknowledgedRecordIds: string[];
  /** The sequences that the phone's sockets have received. */
  announcedSequences: number[];
  stopPhone(): Promise<void>;
}

export async function startPhone(apiUrl: string, session: Session): Promise<RunningPhone> {
  const { id, siteId, role } = session.user;
  if (siteId === null || role === null) throw new Error(`User ${id} has no site`);
  const client = createAuthorizedClient({ baseUrl: apiUrl, fetch }, session);
  const acknowledgedRecordIds: string[] = [];
  const announcedSequences: number[] = [];
  const engine = await openSyncEngine({
    user: { id, siteId, role },
    storage: new MemoryStorage(),
    api: watchAcknowledgments(createSyncApi(client), acknowledgedRecordIds),
    getTime: Date.now,
    createId: randomUUID,
  });

  function openSocket(): LiveSocket {
    const socket = openLiveSocket(apiUrl);
    socket.on('message', (data) => announcedSequences.push(JSON.parse(String(data)).sequence));
    return socket;
  }
  const stopTriggers = startSyncTriggers(engine, { ...client, openSocket });

  return {
    engine,
    acknowledgedRecordIds,
    announcedSequences,
    stopPhone() {
      stopTriggers();
      return engine.stop();
    },
  };
}

function watchAcknowledgments(api: SyncApi, recordIds: string[]): SyncApi {
  return {
    ...api,
    async pushItems(request) {
      const reply = await api.pushItems(request);
      const appliedItems = request.items.filter((_, index) => reply.results[index]?.outcome === 'applied');
      recordIds.push(...appliedItems.map(({ recordId }) => recordId));
      return reply;
    },
  };
}
