import { LocalCopy } from './local-copy/local-copy';
import { toPatientChart } from './local-copy/patient-records';
import type { PatientChart } from './local-records';
import type { OutboxItem } from './outbox-item';
import { Outbox } from './outbox/outbox';
import { RetainedItems } from './outbox/retained-items';
import { applyOutbox } from './overlay/apply-outbox';
import { PatientList } from './overlay/patient-list';
import { checkFormatVersion } from './storage/format-version';
import { Mutex } from './storage/mutex';
import { StoredValue } from './storage/stored-value';
import { UserStore } from './storage/user-store';
import type { SyncEnvironment } from './sync-environment';

/** No server has this history, so a phone whose own is corrupt recovers as it does after a restore. */
const UNKNOWN_HISTORY_ID = '00000000-0000-4000-8000-000000000000';

/** Everything that one user has on this phone. Storage is read and written only inside `runExclusive`. */
export interface LocalDatabase {
  outbox: Outbox;
  retainedItems: RetainedItems;
  /** The items that the server answered with `conflict`, until the user dismisses them. */
  conflicts: StoredValue<OutboxItem[]>;
  /** The server history that the local copy and the acknowledged items belong to. */
  historyId: StoredValue<string | null>;
  copy: LocalCopy;
  patientList: PatientList;
  /** Runs `task` alone, then refreshes `patientList` and reports what changed. `task` must not use the network. */
  runExclusive(task: () => Promise<void>): Promise<void>;
  readChart(patientId: string): Promise<PatientChart | null>;
  /** Resolves when the accepted tasks have ended; later calls reject. */
  close(): Promise<void>;
}

export async function openLocalDatabase(
  { storage, user }: SyncEnvironment,
  onChange: (changedPatientIds: ReadonlySet<string>) => void,
): Promise<LocalDatabase> {
  const store = await UserStore.open(storage, user.id);
  await checkFormatVersion(store);
  const outbox = await Outbox.open(store);
  const conflicts = await StoredValue.open<OutboxItem[]>(store, 'conflicts', []);
  const historyId = await StoredValue.open<string | null>(store, 'historyId', null, UNKNOWN_HISTORY_ID);
  const copy = await LocalCopy.open(store, user.role === 'monitor');
  const patientList = new PatientList(copy, user);
  await patientList.refreshEntries(outbox.items);
  const mutex = new Mutex();

  return {
    outbox,
    retainedItems: new RetainedItems(store),
    conflicts,
    historyId,
    copy,
    patientList,
    runExclusive: (task) =>
      mutex.runExclusive(async () => {
        try {
          await task();
        } finally {
          onChange(await patientList.refreshEntries(outbox.items));
        }
      }),
    // Under the mutex, a pull cannot move an edit from the outbox to the copy between the two reads.
    readChart: (patientId) =>
      mutex.runExclusive(async () => {
        const items = outbox.items.filter((item) => item.patientId === patientId);
        return toPatientChart(applyOutbox(await copy.readRecords(patientId), items, user));
      }),
    close: () => mutex.close(),
  };
}
