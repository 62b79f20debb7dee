import type { Edit, FieldValues } from '@/sync/edits';
import type { OutboxItem } from '@/sync/outbox-item';
import type { SyncApi } from '@/sync/sync-api';

export interface SavedEdit extends Edit {
  /** With `table`, it identifies the edit in the audit trail, whatever item id it was sent under. */
  recordedAtMs: number | null;
}

/** What one user saved and was told, kept outside the engine to check the engine against. */
export class EditLedger {
  /** Oldest first. */
  readonly savedEdits: SavedEdit[] = [];
  /** The items that the user saw as not accepted, or as waiting for such an item, and chose to discard. */
  readonly discardedItems: OutboxItem[] = [];
  /** The engine may merge the edits of these records. Any other edit must reach the trail unchanged. */
  readonly rejectedRecordIds = new Set<string>();

  constructor(readonly userId: string) {}

  addSavedEdits(edits: Edit[], recordedAtMs: number): void {
    this.savedEdits.push(...edits.map((edit) => ({ ...edit, recordedAtMs })));
  }

  /** Records that the user replaced `payload`'s fields in an item that the server had not accepted. */
  addCorrection(item: OutboxItem, payload: FieldValues): void {
    this.savedEdits.push({ ...item, action: 'update', payload, previousValues: {}, recordedAtMs: null });
    this.rejectedRecordIds.add(item.recordId);
  }

  watchRejections(api: SyncApi, onRejection: (description: string) => void): SyncApi {
    return {
      ...api,
      pushItems: async (request) => {
        const reply = await api.pushItems(request);
        for (const [index, { table, action, recordId }] of request.items.entries()) {
          const error = reply.results[index]?.error;
          if (!error) continue;
          this.rejectedRecordIds.add(recordId);
          onRejection(`${error.code} ${action} ${table} ${recordId}`);
        }
        return reply;
      },
    };
  }
}
