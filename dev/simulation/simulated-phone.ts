import { randomUUID } from 'node:crypto';

import { ConnectionError, hasErrorCode } from '@/api/api-errors';
import type { Role, Session } from '@/api/api-types';
import { createAuthorizedClient, type AuthorizedClient } from '@/api/authorized-client';
import type { Edit } from '@/sync/edits';
import { removeLocalCopy } from '@/sync/remove-local-copy';
import { createSyncApi } from '@/sync/sync-api';
import { openSyncEngine, type SyncEngine } from '@/sync/sync-engine';

import { MemoryStorage } from '../testing/sync/memory-storage';
import { EditLedger } from './edit-ledger';
import type { FaultyNetwork } from './faulty-network';
import type { RunLog } from './run-log';
import type { SimulationServer } from './simulation-server';

interface PhoneEnvironment {
  server: SimulationServer;
  network: FaultyNetwork;
  log: RunLog;
}

/** One run of the app, from its launch until it is killed. */
interface AppProcess {
  engine: SyncEngine;
  client: AuthorizedClient;
}

/** One user's phone: the app's sync engine and API client, over storage that outlives them. */
export class SimulatedPhone {
  readonly ledger: EditLedger;
  private storage = new MemoryStorage();
  private app: AppProcess | null = null;
  private isSessionRefused = false;

  constructor(
    readonly name: string,
    private session: Session,
    private timeMs: number,
    private readonly environment: PhoneEnvironment,
  ) {
    this.ledger = new EditLedger(session.user.id);
  }

  get userId(): string {
    return this.session.user.id;
  }

  get engine(): SyncEngine {
    return this.getApp().engine;
  }

  get client(): AuthorizedClient {
    return this.getApp().client;
  }

  /** The role that the phone last pulled, which the server may have changed since. */
  get role(): Role | null {
    const { members } = this.engine.getSiteDirectory();
    return members.find(({ id }) => id === this.userId)?.role ?? this.session.user.role;
  }

  /** Launches the app and signs in if necessary, then runs `action`, which a scheduled kill may interrupt. */
  async runInApp(action: () => Promise<void> | void): Promise<void> {
    if (this.app === null || isKilled(this.storage) || this.isSessionRefused) await this.relaunchApp();
    try {
      await action();
    } catch (error) {
      if (!isKilled(this.storage)) throw error;
    }
  }

  scheduleKill(remainingWriteCount: number): void {
    this.storage.remainingWriteCount = Math.min(this.storage.remainingWriteCount, remainingWriteCount);
  }

  async saveEdits(edits: Edit[]): Promise<void> {
    // The ledger identifies a user action by its time.
    this.timeMs += 1;
    await this.engine.saveEdits(edits);
    this.ledger.addSavedEdits(edits, this.timeMs);
    for (const edit of edits) this.environment.log.addEvent('edit', `${this.name} ${JSON.stringify(edit)}`);
  }

  /** Reports a failure that no injected fault explains. */
  async runSync(): Promise<void> {
    const { engine, storage } = this;
    await engine.syncNow();
    const { syncError } = engine.getStatus();
    if (syncError === null || isKilled(storage) || this.app?.engine !== engine) return;
    const isExpected =
      syncError instanceof ConnectionError ||
      hasErrorCode(syncError, 'invalid_token') ||
      hasErrorCode(syncError, 'history_changed');
    if (!isExpected)
      this.environment.log.problems.push(`A sync of ${this.name} failed: ${String(syncError)}`);
  }

  async signOut(): Promise<void> {
    const { engine, client } = this.getApp();
    this.app = null;
    client.close();
    await engine.stop();
    await removeLocalCopy(this.storage, this.userId);
  }

  async relaunchApp(): Promise<void> {
    const { server, network, log } = this.environment;
    if (isKilled(this.storage)) log.addEvent('app kill', this.name);
    // The previous engine keeps the previous storage object, so it can neither write nor send again.
    this.scheduleKill(0);
    this.app?.client.close();
    const storage = new MemoryStorage(new Map(this.storage.values));
    this.storage = storage;
    if (this.isSessionRefused) this.session = await server.createSession(this.userId, 0);
    this.isSessionRefused = false;

    const sendRequest = (path: string, init: RequestInit): Promise<Response> =>
      isKilled(storage)
        ? Promise.reject(new Error('the app was killed'))
        : network.sendRequest(this.name, path, init);
    const client = createAuthorizedClient({ baseUrl: '', fetch: sendRequest }, this.session, {
      onRefusal: () => (this.isSessionRefused = true),
    });
    const { id, siteId, role } = this.session.user;
    if (siteId === null || role === null) throw new Error(`User ${id} has no site`);
    const engine = await openSyncEngine({
      user: { id, siteId, role },
      storage,
      api: this.ledger.watchRejections(createSyncApi(client), (description) =>
        log.addEvent('rejection', `${this.name} ${description}`),
      ),
      getTime: () => this.timeMs,
      createId: randomUUID,
    });
    this.app = { engine, client };
  }

  private getApp(): AppProcess {
    if (this.app === null) throw new Error(`The app on ${this.name} is not running`);
    return this.app;
  }
}

function isKilled(storage: MemoryStorage): boolean {
  return storage.remainingWriteCount === 0;
}
