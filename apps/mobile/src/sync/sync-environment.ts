import type { Member } from './local-records';
import type { KeyValueStorage } from './storage/key-value-storage';
import type { SyncApi } from './sync-api';

export interface SyncUser {
  id: string;
  siteId: string;
  role: Member['role'];
}

/** Everything that the engine takes from outside, so that it runs unchanged on a phone and in Node. */
export interface SyncEnvironment {
  user: SyncUser;
  storage: KeyValueStorage;
  api: SyncApi;
  /** The phone's time, in milliseconds since the epoch. */
  getTime: () => number;
  /** Returns a new UUID. */
  createId: () => string;
}
