import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createTestSite, type TestSite } from '../seed/test-site';
import { runQuery } from '../stack/database';
import { findFreePort } from '../stack/ports';
import { runServerCommand } from '../stack/server-processes';
import { startTemporaryStack, type ServerStack } from '../stack/server-stack';
import { waitUntil } from '../stack/wait-until';
import { buildPatientEdit, buildToxicityEdit } from '../testing/sync/sample-edits';
import { startPushLoad } from './push-load';
import { startPhone, type RunningPhone } from './running-phone';
import { startApiService, startMysqlService, startRedisService, type Service } from './services';

const PHONE_COUNT = 5;
const RECOVERY_TIMEOUT_MS = 120_000;
/** Shorter than the phone's 30 s poll, so that only its socket can explain an update. */
const LIVE_UPDATE_TIMEOUT_MS = 15_000;

const directory = mkdtempSync(join(tmpdir(), 'graftline-outages-'));
const phones: RunningPhone[] = [];
let mysql: Service;
let redis: Service;
let stack: ServerStack;
/** A second API process, beside the stack's. */
let api: Service;
let apiUrl: string;
let site: TestSite;

beforeAll(async () => {
  mysql = await startMysqlService(directory);
  redis = await startRedisService(directory);
  stack = await startTemporaryStack();
  const port = await findFreePort();
  api = await startApiService(port, stack.environment);
  apiUrl = `http://127.0.0.1:${port}`;
});

beforeEach(async () => {
  site = await createTestSite(stack);
});

afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.stopPhone())));

// Each step is its own hook, so that it runs although an earlier one fails.
afterAll(() => api.killService());
afterAll(() => stack.stopStack());
afterAll(() => redis.killService());
afterAll(() => mysql.killService());
afterAll(() => rmSync(directory, { recursive: true }));

async function addPhone(url: string) {
  const phone = await startPhone(url, await site.admin.createSession());
  phones.push(phone);
  return phone;
}

async function waitForAcknowledgments() {
  const initialCounts = phones.map(({ acknowledgedRecordIds }) => acknowledgedRecordIds.length);
  await waitUntil('30 more acknowledgments on each phone', () =>
    phones.every((phone, index) => phone.acknowledgedRecordIds.length >= initialCounts[index]! + 30),
  );
}

async function waitForFailedSyncs() {
  await waitUntil('a failed sync on each phone', () =>
    phones.every(({ engine }) => engine.getStatus().isOffline),
  );
}

/** Resolves, once every outbox is empty again, to the ids of the saved records. */
async function killUnderLoad(service: Service, waitDuringOutage: () => Promise<void>) {
  for (let index = 0; index < PHONE_COUNT; index += 1) await addPhone(apiUrl);
  const load = startPushLoad(phones, site.study.id);
  await waitForAcknowledgments();
  await service.killService();
  await waitDuringOutage();
  await service.restartService();
  const savedRecordIds = await load.stopLoad();
  await waitUntil(
    'every outbox to be empty',
    () => phones.every(({ engine }) => engine.getOutboxItems().length === 0),
    RECOVERY_TIMEOUT_MS,
  );
  return savedRecordIds.sort();
}

async function expectStoredOnce(savedRecordIds: string[]) {
  const sql = 'SELECT entity_id FROM audit_events WHERE site_id = ? AND item_id IS NOT NULL';
  const events = await runQuery(stack.databaseUrl, sql, [site.id]);

  expect(events.map((event) => event.entity_id).sort()).toEqual(savedRecordIds);
  // A second acknowledgment would mean that the server lost an item and its phone replayed it.
  expect(phones.flatMap((phone) => phone.acknowledgedRecordIds).sort()).toEqual(savedRecordIds);
  expect(await runServerCommand(['verify-audit'], stack.environment)).toContain(`Site ${site.id}: verified`);
}

test('killing the API during pushes loses no item', async () => {
  await expectStoredOnce(await killUnderLoad(api, waitForFailedSyncs));
});

test('killing MySQL during pushes loses no item, and the API needs no restart', async () => {
  await expectStoredOnce(await killUnderLoad(mysql, waitForFailedSyncs));
});

test('killing Redis during pushes loses no item, and the pushes go on', async () => {
  await expectStoredOnce(await killUnderLoad(redis, waitForAcknowledgments));
});

test('a serious event that is recorded while Redis is down is mailed after it returns', async () => {
  const investigator = await site.addMember('investigator');
  const { engine } = await addPhone(apiUrl);
  const patient = buildPatientEdit({ studyId: site.study.id });
  await redis.killService();
  await engine.saveEdits([patient, buildToxicityEdit(patient, { serious: true, onsetDate: '2024-03-01' })]);
  await waitUntil('the push', () => engine.getOutboxItems().length === 0);

  await redis.restartService();

  const mail = await waitUntil('the alert', () => stack.mailCatcher.inbox[0], RECOVERY_TIMEOUT_MS);
  expect(mail).toMatchObject({ recipients: [investigator.email], subject: 'Serious adverse event recorded' });
});

test('a phone whose API process was killed reconnects and gets an edit made through another', async () => {
  const reader = await addPhone(apiUrl);
  await waitUntil('the first socket’s message', () => reader.announcedSequences.length === 1);
  await api.killService();
  await api.restartService();
  await waitUntil(
    'the second socket’s message',
    () => reader.announcedSequences.length === 2,
    RECOVERY_TIMEOUT_MS,
  );
  // A sync restarts the poll's timer.
  await reader.engine.syncNow();

  const writer = await addPhone(stack.apiUrl);
  await writer.engine.saveEdits([buildPatientEdit({ studyId: site.study.id, subjectId: 'S-002' })]);

  const entry = await waitUntil(
    'the patient',
    () => reader.engine.getPatientList()[0],
    LIVE_UPDATE_TIMEOUT_MS,
  );
  expect(entry.patient.subjectId).toBe('S-002');
});
