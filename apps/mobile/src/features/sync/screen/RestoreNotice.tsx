import type { ReactNode } from 'react';

import { useSyncEngine } from '@/sync/useSyncEngine';
import { Notice } from '@/ui/feedback/Notice';
import { useConfirm } from '@/ui/sheets/useConfirm';

import { useStorageAction } from './useStorageAction';

/** Explains the list of records that a server restore lost. */
export function RestoreNotice(): ReactNode {
  const engine = useSyncEngine();
  const confirm = useConfirm();
  const runStorageAction = useStorageAction();

  async function dismissList(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Dismiss the missing records?',
      message: 'This list may be their only copy. Enter again any that are still needed first.',
      confirmLabel: 'Dismiss list',
      isDestructive: true,
    });
    if (isConfirmed) await runStorageAction(engine.dismissMissingRecords());
  }

  return (
    <Notice
      tone="error"
      message="The server was restored from a backup that lacks these records. Each comes back when the phone that entered it syncs. Enter again any that do not."
      action={{ label: 'Dismiss', onPress: dismissList }}
    />
  );
}
