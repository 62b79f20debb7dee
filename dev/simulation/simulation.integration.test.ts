import { formatFailure, runSeed } from './run-seed';
import { startSimulationServer, type SimulationServer } from './simulation-server';

let server: SimulationServer;

beforeAll(async () => {
  server = await startSimulationServer();
});

afterAll(() => server.stopServer());

test.each([1, 2, 3, 4, 5, 6, 7, 8])('five phones lose no edit under the faults of seed %i', async (seed) => {
  const log = await runSeed(server, seed);

  if (log.problems.length > 0) console.error(formatFailure(seed, log));
  expect(log.problems).toEqual([]);
});
