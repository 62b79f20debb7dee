import { splitIntoChunks } from '@/sync/collections';

/** Lets the caller of a long task follow it and cancel it. */
export interface TaskControl {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  reportProgress: (fraction: number) => void;
}

const BATCH_SIZE = 4;
const TIME_SLICE_MS = 20;

/**
 * Yields the result for each of `items`, in order. A few calls of `mapItem` run at once, to overlap their
 * requests. After each time slice it reports progress and lets the event loop handle input.
 */
export async function* mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Promise<Result>,
  { signal, reportProgress }: TaskControl,
): AsyncGenerator<Result> {
  const batches = splitIntoChunks(items, BATCH_SIZE);
  let sliceStartTime = performance.now();

  for (const [index, batch] of batches.entries()) {
    const results = await Promise.all(batch.map(mapItem));
    if (signal.aborted) throw new Error('The task was cancelled through its signal');
    yield* results;

    if (performance.now() - sliceStartTime < TIME_SLICE_MS) continue;
    reportProgress((index + 1) / batches.length);
    await yieldToEventLoop();
    sliceStartTime = performance.now();
  }
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
