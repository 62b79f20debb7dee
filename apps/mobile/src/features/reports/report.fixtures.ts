import type { TaskControl } from '@/features/documents/map-in-batches';

export const UNCANCELLED_TASK: TaskControl = {
  signal: new AbortController().signal,
  reportProgress: () => undefined,
};
