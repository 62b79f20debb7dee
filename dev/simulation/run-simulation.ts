import { parseArgs } from 'node:util';

import { parsePositiveInteger } from '../parse-positive-integer';
import { formatFailure, runSeed } from './run-seed';
import { startSimulationServer } from './simulation-server';

const PARALLEL_RUN_COUNT = 4;
const PROGRESS_INTERVAL = 50;

function readSeeds(): number[] {
  const { values } = parseArgs({
    options: { 'first-seed': { type: 'string', default: '1' }, count: { type: 'string', default: '100' } },
  });
  const firstSeed = parsePositiveInteger('first-seed', values['first-seed']);
  return Array.from({ length: parsePositiveInteger('count', values.count) }, (_, index) => firstSeed + index);
}

async function runSimulation(): Promise<void> {
  // The parallel runs share this iterator, so each seed runs once.
  const seedQueue = readSeeds().values();
  const server = await startSimulationServer();
  const eventCounts: Record<string, number> = {};
  const failedSeeds: number[] = [];
  let runCount = 0;
  let isInterrupted = false;

  async function runQueuedSeeds(): Promise<void> {
    for (const seed of seedQueue) {
      if (isInterrupted) return;
      const log = await runSeed(server, seed);
      for (const [kind, count] of log.eventCounts) eventCounts[kind] = (eventCounts[kind] ?? 0) + count;
      if (log.problems.length > 0) {
        failedSeeds.push(seed);
        console.error(formatFailure(seed, log));
      }
      runCount += 1;
      if (runCount % PROGRESS_INTERVAL === 0)
        console.log(`${runCount} seeds run, ${failedSeeds.length} failed`);
    }
  }

  // Ctrl+C lets the running seeds end, so that the servers stop and the database is dropped.
  process.on('SIGINT', () => (isInterrupted = true));
  await Promise.all(Array.from({ length: PARALLEL_RUN_COUNT }, runQueuedSeeds));
  await server.stopServer();
  console.table(eventCounts);
  if (failedSeeds.length > 0)
    throw new Error(`${failedSeeds.length} of ${runCount} seeds failed: ${failedSeeds.join(', ')}`);
  console.log(`All ${runCount} seeds passed`);
}

runSimulation().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
