import { formatCount } from '@graftline/clinical';
import type { ReactNode } from 'react';

import { useSessionStore } from '@/session/SessionContext';
import { isUnsent } from '@/sync/outbox-item';
import { useOutboxItems } from '@/sync/useOutboxItems';
import { useSyncStatus } from '@/sync/useSyncStatus';
import { Notice } from '@/ui/feedback/Notice';
import { useToast } from '@/ui/feedback/useToast';
import { ListRow } from '@/ui/ListRow';
import { useConfirm } from '@/ui/sheets/useConfirm';

export function SignOutRow(): ReactNode {
  const store = useSessionStore();
  const confirm = useConfirm();
  const showToast = useToast();
  const { waitingCount, rejectedCount } = useSyncStatus();
  const unsentCount = waitingCount + rejectedCount;
  const hasUnsentSae = useOutboxItems().some((item) => isUnsent(item) && item.payload.serious);
  const advice = hasUnsentSae
    ? 'No one has been alerted to the serious event: tell an investigator directly.'
    : 'Sync first if you can.';

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: 'Your site’s records are removed from this phone. You need a connection to sign in again.',
      details: unsentCount > 0 && (
        <Notice
          tone="error"
          icon="pending"
          message={`${formatCount(unsentCount, 'unsent change')} will stay on this phone, unseen by your team, until you sign in here again. ${advice}`}
        />
      ),
      confirmLabel: unsentCount > 0 ? 'Sign out anyway' : 'Sign out',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await store.signOut().catch(() => showToast('Some data could not be removed from this phone'));
  }

  return <ListRow icon="signOut" title="Sign out" isDestructive onPress={confirmSignOut} />;
}
