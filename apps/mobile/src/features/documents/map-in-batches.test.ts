import { mapInBatches } from './map-in-batches';

const ITEMS = Array.from({ length: 40 }, (_, index) => index);

/** Maps `ITEMS` with a clock that advances 10 ms for each. */
async function runTask(signal: AbortSignal, reportProgress: (fraction: number) => void = () => undefined) {
  let time = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => time);
  async function mapItem(item: number) {
    time += 10;
    return item;
  }
  const results = [];
  for await (const result of mapInBatches(ITEMS, mapItem, { signal, reportProgress })) results.push(result);
  return results;
}

afterEach(() => jest.restoreAllMocks());

test('the results keep the order of the items', async () => {
  expect(await runTask(new AbortController().signal)).toEqual(ITEMS);
});

test('progress is reported after each time slice', async () => {
  const fractions: number[] = [];

  await runTask(new AbortController().signal, (fraction) => fractions.push(fraction));

  expect(fractions).toEqual([0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 1]);
});

test('an event that arrives during the task can cancel it', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  await expect(runTask(controller.signal)).rejects.toThrow('cancelled');
});
