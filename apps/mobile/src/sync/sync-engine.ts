import { coalesceCalls } from './coalesce-calls';
import type { Edit, FieldValues } from './edits';
import { EventEmitter } from './event-emitter';
import type { MissingRecord } from './local-copy/missing-records';
import { openLocalDatabase, type LocalDatabase } from './local-database';
import type { PatientChart, PatientListEntry, SiteDirectory } from './local-records';
import type { OutboxItem } from './outbox-item';
import { moveEntries } from './outbox/move-entries';
import { correctItem, discardItem, retryItem } from './outbox/resolve-rejection';
import { saveEdits } from './outbox/save-edits';
import { watchClockOffset } from './protocol/clock-offset';
import { runSync } from './protocol/run-sync';
import type { SyncEnvironment } from './sync-environment';
import {
  buildSyncStatus,
  INITIAL_CONNECTION_STATUS,
  isSameStatus,
  type ConnectionStatus,
  type SyncStatus,
} from './sync-status';

/**
 * Reads the user's outbox and patient index, and starts no timer or request. Rejects if the outbox is
 * unreadable. A user's earlier engine must be stopped first.
 */
export async function openSyncEngine(environment: SyncEnvironment): Promise<SyncEngine> {
  const dataChanges = new EventEmitter<ReadonlySet<string>>();
  const database = await openLocalDatabase(environment, (patientIds) => dataChanges.emit(patientIds));
  return new SyncEngine(environment, database, dataChanges);
}

/** One user's local data and its sync. Each getter returns the same object until its value changes. */
export class SyncEngine {
  readonly statusChanges = new EventEmitter();
  /** Emits when the user has changed the outbox. */
  readonly userEdits = new EventEmitter();
  readonly syncEnds = new EventEmitter();

  private connection = INITIAL_CONNECTION_STATUS;
  private status: SyncStatus;
  private isStopped = false;
  private lastSync = Promise.resolve();
  private readonly requestSync = coalesceCalls(() => this.runSyncOnce());

  constructor(
    private readonly environment: SyncEnvironment,
    private readonly database: LocalDatabase,
    /** Emits after each write, with the patients whose charts it changed. */
    readonly dataChanges: EventEmitter<ReadonlySet<string>>,
  ) {
    this.status = buildSyncStatus(database, this.connection);
    dataChanges.addListener(() => this.updateStatus({}));
  }

  getPatientList(): PatientListEntry[] {
    return this.database.patientList.entries;
  }

  getSiteDirectory(): SiteDirectory {
    return this.database.copy.state.directory;
  }

  getOutboxItems(): OutboxItem[] {
    return this.database.outbox.items;
  }

  getConflicts(): OutboxItem[] {
    return this.database.conflicts.value;
  }

  getMissingRecords(): MissingRecord[] {
    return this.database.copy.missingRecords.value;
  }

  getHistoryId(): string | null {
    return this.database.historyId.value;
  }

  getStatus(): SyncStatus {
    return this.status;
  }

  /** Resolves to null if the phone has no such patient, and rejects if its stored records are unreadable. */
  readChart(patientId: string): Promise<PatientChart | null> {
    return this.database.readChart(patientId);
  }

  /** Stores one user action: all of `edits`, or none if it rejects. */
  saveEdits(edits: Edit[]): Promise<void> {
    return this.runUserEdit(() => saveEdits(this.database, this.environment, edits));
  }

  retryItem(itemId: string): Promise<void> {
    return this.changeOutbox((items) => retryItem(items, itemId));
  }

  correctItem(itemId: string, fields: FieldValues): Promise<void> {
    return this.changeOutbox((items) => correctItem(items, itemId, fields, this.environment.createId()));
  }

  discardItem(itemId: string): Promise<void> {
    return this.changeOutbox((items) => discardItem(items, itemId));
  }

  moveEntries(sourcePatientId: string, targetPatientId: string): Promise<void> {
    const { createId } = this.environment;
    return this.changeOutbox((items) => moveEntries(items, sourcePatientId, targetPatientId, createId));
  }

  dismissConflict(itemId: string): Promise<void> {
    const { conflicts } = this.database;
    return this.database.runExclusive(() =>
      conflicts.writeValue(conflicts.value.filter(({ id }) => id !== itemId)),
    );
  }

  dismissMissingRecords(): Promise<void> {
    return this.database.runExclusive(() => this.database.copy.missingRecords.writeValue([]));
  }

  /** Resolves after a sync that started after the call. It never rejects: a failure is in `getStatus()`. */
  syncNow(): Promise<void> {
    this.lastSync = this.requestSync();
    return this.lastSync;
  }

  /** Syncs unless the syncs already requested bring the cursor to `sequence`, as after the phone's own push. */
  async syncToSequence(sequence: number): Promise<void> {
    await this.lastSync;
    if (sequence > this.database.copy.state.cursor || this.status.isOffline) await this.syncNow();
  }

  reportDisconnection(): void {
    this.updateStatus({ isConnected: false });
  }

  /** Resolves when the last write has ended. The reply to a request in flight is ignored. */
  stop(): Promise<void> {
    this.isStopped = true;
    return this.database.close();
  }

  private async runUserEdit(task: () => Promise<void>): Promise<void> {
    await this.database.runExclusive(task);
    this.userEdits.emit();
  }

  private changeOutbox(change: (items: OutboxItem[]) => OutboxItem[]): Promise<void> {
    const { outbox } = this.database;
    return this.runUserEdit(() => outbox.writeItems(change(outbox.items)));
  }

  private async runSyncOnce(): Promise<void> {
    if (this.isStopped) return;
    const api = watchClockOffset(this.environment.api, this.environment.getTime, (clockOffsetMs) =>
      this.updateStatus({ clockOffsetMs }),
    );
    try {
      await runSync(this.database, { ...this.environment, api }, (firstSyncProgress) =>
        this.updateStatus({ firstSyncProgress }),
      );
      this.updateStatus({ isConnected: true, syncError: null, firstSyncProgress: null });
    } catch (syncError) {
      this.updateStatus({ syncError, firstSyncProgress: null });
    }
    this.syncEnds.emit();
  }

  private updateStatus(changes: Partial<ConnectionStatus>): void {
    this.connection = { ...this.connection, ...changes };
    const status = buildSyncStatus(this.database, this.connection);
    if (isSameStatus(status, this.status)) return;
    this.status = status;
    this.statusChanges.emit();
  }
}
