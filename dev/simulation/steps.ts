import { isActive } from '@graftline/clinical';

import type { ApiClient } from '@/api/api-client';
import { isRejected } from '@/sync/outbox-item';

import { buildPatientEdit } from '../testing/sync/sample-edits';
import type { FaultyNetwork } from './faulty-network';
import type { Random } from './random';
import { drawChartEdits, drawRecord } from './random-edits';
import { drawSubjectId } from './random-values';
import { resolveRejection } from './review-rejections';
import type { RunLog } from './run-log';
import type { SimulatedPhone } from './simulated-phone';
import type { SimulatedSite, SimulationServer } from './simulation-server';

const EXPIRED_TOKEN_AGE_MINUTES = 16;
const EXPIRED_SESSION_AGE_MINUTES = 31 * 24 * 60;

export interface Simulation {
  random: Random;
  log: RunLog;
  server: SimulationServer;
  site: SimulatedSite;
  /** The admin's client, outside the faulty network. */
  adminClient: ApiClient;
  network: FaultyNetwork;
  phones: SimulatedPhone[];
  startedSyncs: Promise<void>[];
}

type Step = (simulation: Simulation, phone: SimulatedPhone) => Promise<void> | void;

const WEIGHTED_STEPS: [number, Step][] = [
  [120, saveEdits],
  [26, startSyncs],
  [60, reviewRejection],
  [10, scheduleKill],
  [4, expireSession],
  [4, ({ network }) => network.deliverDelayedRequests()],
  [2, signOut],
  [3, changeRole],
  [1, backUpSite],
  [2, restoreSite],
];

export function runRandomStep(simulation: Simulation): Promise<void> {
  const phone = simulation.random.drawElement(simulation.phones);
  const runStep = simulation.random.drawWeighted(WEIGHTED_STEPS);
  return phone.runInApp(() => runStep(simulation, phone));
}

async function saveEdits({ random, site }: Simulation, phone: SimulatedPhone): Promise<void> {
  const { engine, role, userId } = phone;
  if (role === null || role === 'monitor') return;
  const patients = engine
    .getPatientList()
    .map(({ patient }) => patient)
    .filter(isActive);
  // The list's own order depends on the record ids, which are not seeded.
  patients.sort(
    (first, second) => (first.createdSequence ?? Infinity) - (second.createdSequence ?? Infinity),
  );
  if (patients.length === 0 || random.drawBoolean(0.05)) {
    return phone.saveEdits([buildPatientEdit({ studyId: site.studyId, subjectId: drawSubjectId(random) })]);
  }
  const chart = await engine.readChart(drawRecord(random, patients).id);
  if (chart !== null) await phone.saveEdits(drawChartEdits(random, { id: userId, role }, chart));
}

/** Sometimes returns at the first reply, so that the next steps run in the middle of these syncs. */
async function startSyncs(simulation: Simulation, firstPhone: SimulatedPhone): Promise<void> {
  const { random, log, network, startedSyncs } = simulation;
  const phones = simulation.phones.filter((phone) => phone === firstPhone || random.drawBoolean(0.3));
  for (const phone of phones) {
    log.addEvent('sync', phone.name);
    await phone.runInApp(() => void startedSyncs.push(phone.runSync()));
  }
  const completion = Promise.all(startedSyncs);
  await (random.drawBoolean(0.3) ? Promise.race([completion, network.waitForReply()]) : completion);
}

async function reviewRejection({ random, log }: Simulation, phone: SimulatedPhone): Promise<void> {
  const rejectedItems = phone.engine.getOutboxItems().filter(isRejected);
  if (rejectedItems.length === 0) return;
  const item = random.drawElement(rejectedItems);
  log.addEvent(await resolveRejection(random, phone, item), `${phone.name} ${item.table} ${item.recordId}`);
}

function scheduleKill({ random }: Simulation, phone: SimulatedPhone): void {
  phone.scheduleKill(random.drawInteger(0, 14));
}

async function expireSession({ random, log, server }: Simulation, phone: SimulatedPhone): Promise<void> {
  const canRefresh = random.drawBoolean();
  log.addEvent(canRefresh ? 'expired access token' : 'expired session', phone.name);
  const ageMinutes = canRefresh ? EXPIRED_TOKEN_AGE_MINUTES : EXPIRED_SESSION_AGE_MINUTES;
  phone.client.replaceSession(await server.createSession(phone.userId, ageMinutes));
}

function signOut({ log }: Simulation, phone: SimulatedPhone): Promise<void> {
  log.addEvent('sign-out', phone.name);
  return phone.signOut();
}

async function changeRole({ random, log, adminClient }: Simulation, phone: SimulatedPhone): Promise<void> {
  if (phone.role === 'admin') return;
  const role = random.drawElement(['coordinator', 'investigator', 'monitor']);
  log.addEvent('role change', `${phone.name} ${role}`);
  await adminClient.patch('/team/members/{userId}', { path: { userId: phone.userId }, body: { role } });
}

export function backUpSite({ log, server, site }: Simulation): Promise<void> {
  log.addEvent('backup');
  return server.backUpSite(site.id);
}

async function restoreSite({ log, server, site, network }: Simulation): Promise<void> {
  await network.runMaintenance(() => server.restoreSite(site.id));
  log.addEvent('restore');
}
