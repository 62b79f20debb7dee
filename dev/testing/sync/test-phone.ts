import { randomUUID } from 'node:crypto';

import { createAuthorizedClient } from '@/api/authorized-client';
import { buildUpdateEdits, type Edit, type UpdateFields } from '@/sync/edits';
import type { PatientChart, Toxicity } from '@/sync/local-records';
import { createSyncApi } from '@/sync/sync-api';
import { openSyncEngine, type SyncEngine } from '@/sync/sync-engine';

import { USERS, type FixedUser } from '../../in-memory-server/fixed-site';
import {
  createInMemoryServer,
  type InMemoryServer,
  type InMemoryServerOptions,
} from '../../in-memory-server/in-memory-server';
import { MemoryStorage } from './memory-storage';
import { buildPatientEdit, buildToxicityEdit } from './sample-edits';
import { TestNetwork } from './test-network';

interface PhoneOptions {
  user?: FixedUser;
  storage?: MemoryStorage;
  clockOffsetMs?: number;
}

/** The app's sync engine and HTTP client over storage and a network that a test can break. */
export interface TestPhone {
  engine: SyncEngine;
  storage: MemoryStorage;
  network: TestNetwork;
  /** Kills the app and opens it again on the stored values, with a new session and no faults. */
  relaunch(options?: PhoneOptions): Promise<TestPhone>;
  /** Reads the chart of the edit's patient. */
  readChart(edit: Edit): Promise<PatientChart>;
  readToxicity(createEdit: Edit): Promise<Toxicity>;
  updateToxicity(createEdit: Edit, fields: UpdateFields<'toxicities'>): Promise<void>;
  saveAndSync(edits: Edit[]): Promise<void>;
}

export async function openPhone(server: InMemoryServer, options: PhoneOptions = {}): Promise<TestPhone> {
  const { user = USERS.coordinator, storage = new MemoryStorage(), clockOffsetMs = 0 } = options;
  const network = new TestNetwork(server);
  const client = createAuthorizedClient(
    { baseUrl: 'https://api.example.org', fetch: network.fetch },
    server.startSession(user),
  );
  const getTime = (): number => Date.now() + clockOffsetMs;
  const engine = await openSyncEngine({
    user,
    storage,
    api: createSyncApi(client),
    getTime,
    createId: randomUUID,
  });

  const phone: TestPhone = {
    engine,
    storage,
    network,
    relaunch: (newOptions) =>
      openPhone(server, { user, storage: new MemoryStorage(new Map(storage.values)), ...newOptions }),
    async readChart({ patientId }) {
      const chart = await engine.readChart(patientId);
      if (chart === null) throw new Error(`The phone has no patient ${patientId}`);
      return chart;
    },
    async readToxicity(createEdit) {
      const toxicity = (await phone.readChart(createEdit)).toxicities.find(
        ({ id }) => id === createEdit.recordId,
      );
      if (toxicity === undefined) throw new Error(`The phone has no toxicity ${createEdit.recordId}`);
      return toxicity;
    },
    async updateToxicity(createEdit, fields) {
      await engine.saveEdits(buildUpdateEdits('toxicities', await phone.readToxicity(createEdit), fields));
    },
    async saveAndSync(edits) {
      await engine.saveEdits(edits);
      await engine.syncNow();
    },
  };
  return phone;
}

export interface TestSite {
  server: InMemoryServer;
  phone: TestPhone;
  patient: Edit;
  toxicity: Edit;
}

/** A server and a coordinator's phone that both have one patient with one toxicity. */
export async function createSyncedSite(serverOptions?: InMemoryServerOptions): Promise<TestSite> {
  const server = createInMemoryServer(serverOptions);
  const phone = await openPhone(server);
  const patient = buildPatientEdit();
  const toxicity = buildToxicityEdit(patient);
  await phone.saveAndSync([patient, toxicity]);
  phone.network.requests.length = 0;
  phone.storage.writtenKeys.length = 0;
  return { server, phone, patient, toxicity };
}

/** An investigator's phone that has synced once. */
export async function openSecondPhone(server: InMemoryServer): Promise<TestPhone> {
  const phone = await openPhone(server, { user: USERS.investigator });
  await phone.engine.syncNow();
  return phone;
}
