import { millisecondsInDay } from 'date-fns/constants';

import type { Role } from '@/api/api-types';
import { createAuthorizedClient } from '@/api/authorized-client';
import { isRejected, type OutboxItem } from '@/sync/outbox-item';
import { getParentId } from '@/sync/outbox/find-dependents';
import type { PullPage } from '@/sync/protocol/messages';

import { buildPatientEdit } from '../testing/sync/sample-edits';
import { findEditProblems } from './check-edits';
import { findCopyProblems, findMergeProblems, readServerPage, readTrail } from './check-records';
import { FaultyNetwork } from './faulty-network';
import { Random } from './random';
import { discardItem } from './review-rejections';
import { RunLog } from './run-log';
import { SimulatedPhone } from './simulated-phone';
import type { SimulationServer } from './simulation-server';
import { backUpSite, runRandomStep, type Simulation } from './steps';

const ROLES: Role[] = ['admin', 'coordinator', 'coordinator', 'investigator', 'monitor'];
const STEP_COUNT = 100;

/** Runs random steps on a new site, lets its phones sync without faults, and checks the guarantees. */
export async function runSeed(server: SimulationServer, seed: number): Promise<RunLog> {
  const log = new RunLog();
  try {
    const simulation = await createSimulation(server, seed, log);
    await shareFirstPatient(simulation);
    await backUpSite(simulation);

    simulation.network.hasFaults = true;
    for (let index = 0; index < STEP_COUNT; index += 1) await runRandomStep(simulation);
    simulation.network.hasFaults = false;

    await Promise.all(simulation.startedSyncs);
    await simulation.network.deliverDelayedRequests();
    await syncUntilStable(simulation);
    await checkGuarantees(simulation);
  } catch (error) {
    log.problems.push(error instanceof Error ? String(error.stack) : String(error));
  }
  return log;
}

export function formatFailure(seed: number, { lines, problems }: RunLog): string {
  const command = `npm run test:simulation -- --first-seed ${seed} --count 1`;
  return [
    `Seed ${seed} failed. Its steps:`,
    ...lines,
    ...problems.map((problem) => `PROBLEM in seed ${seed}: ${problem}`),
    `To run it again: ${command}`,
  ].join('\n');
}

async function createSimulation(server: SimulationServer, seed: number, log: RunLog): Promise<Simulation> {
  const random = new Random(`steps ${seed}`);
  const network = new FaultyNetwork(server.apiUrls, new Random(`network ${seed}`), log);
  const site = await server.createSite(ROLES);
  const [adminSession] = site.sessions;
  if (adminSession === undefined) throw new Error(`Site ${site.id} has no session`);
  const adminClient = createAuthorizedClient({ baseUrl: server.apiUrls[0], fetch }, adminSession);
  const phones = site.sessions.map((session, index) => {
    const timeMs = Date.now() + random.drawInteger(-2, 2) * millisecondsInDay;
    return new SimulatedPhone(`phone ${index + 1}`, session, timeMs, { server, network, log });
  });
  for (const phone of phones) await phone.relaunchApp();
  return { random, log, server, site, adminClient, network, phones, startedSyncs: [] };
}

/** The admin, whose phone is first, enrolls a patient, and the other members who can edit pull it. */
async function shareFirstPatient({ site, phones }: Simulation): Promise<void> {
  for (const phone of phones.filter(({ role }) => role !== 'monitor')) {
    if (phone.role === 'admin')
      await phone.saveEdits([buildPatientEdit({ studyId: site.studyId, subjectId: 'S-1' })]);
    await phone.runSync();
  }
}

/** One phone's push can unblock another's, so this repeats until a round of syncs changes no outbox. */
async function syncUntilStable({ phones }: Simulation): Promise<void> {
  for (const phone of phones) await phone.relaunchApp();
  const countItems = (): number => phones.flatMap(({ engine }) => engine.getOutboxItems()).length;
  // The first round can add items, on a phone that has yet to learn of a restore.
  await Promise.all(phones.map((phone) => phone.runSync()));
  let previousItemCount;
  do {
    previousItemCount = countItems();
    await Promise.all(phones.map((phone) => phone.runSync()));
  } while (countItems() < previousItemCount);
}

async function checkGuarantees(simulation: Simulation): Promise<void> {
  const { log, server, site, adminClient, phones } = simulation;
  const page = await readServerPage(adminClient);
  for (const phone of phones) {
    // What Settings › Sync explains to the user is discarded, so that the charts must equal the server's.
    for (const item of phone.engine.getOutboxItems()) {
      if (isRejected(item) || isBlockedByMissingRecord(item, page)) await discardItem(phone, item);
    }
    const problems = [
      ...phone.engine.getOutboxItems().map((item) => `Never sent: ${JSON.stringify(item)}`),
      ...(await findCopyProblems(phone.engine, phone.role === 'monitor' ? hideIdentifiers(page) : page)),
    ];
    log.problems.push(...problems.map((problem) => `${phone.name}: ${problem}`));
  }

  const trail = await readTrail(adminClient);
  for (const { isConflict, entityId, field } of trail)
    if (isConflict) log.addEvent('conflict', `${entityId} ${field}`);
  log.problems.push(
    ...findEditProblems(
      phones.map(({ ledger }) => ledger),
      trail,
    ),
    ...findMergeProblems(page, trail),
    ...(await server.listAuditProblems(site.id)),
  );
}

/** After a restore, a colleague's record that `item` needs can be rejected on the colleague's phone. */
function isBlockedByMissingRecord(item: OutboxItem, page: PullPage): boolean {
  const recordIds = new Set(
    Object.values(page.records)
      .flat()
      .map(({ id }) => id),
  );
  const neededIds = item.action === 'create' ? [item.payload.patientId, getParentId(item)] : [item.recordId];
  return item.state === 'blocked' && neededIds.some((id) => id && !recordIds.has(id));
}

function hideIdentifiers(page: PullPage): PullPage {
  const patients = page.records.patients.map((patient) => ({
    ...patient,
    mrnEnc: null,
    mrnIndex: null,
    dobEnc: null,
  }));
  return { ...page, records: { ...page.records, patients } };
}
