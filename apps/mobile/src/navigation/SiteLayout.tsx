import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { SyncProvider } from '@/features/sync/SyncProvider';
import { MemberProvider } from '@/session/MemberProvider';
import { ConfirmationProvider } from '@/ui/sheets/ConfirmationProvider';

import { useMembershipRefresh } from './useMembershipRefresh';
import { useStackOptions } from './useStackOptions';

/** Holds the tabs and every route under `forms/`, which therefore covers the tab bar. */
function SiteStack(): ReactNode {
  useMembershipRefresh();
  return <Stack screenOptions={useStackOptions('slide_from_bottom')} />;
}

export function SiteLayout(): ReactNode {
  return (
    <MemberProvider>
      <SyncProvider>
        {/* A confirmation can name a patient, so it must unmount with the session. */}
        <ConfirmationProvider>
          <SiteStack />
        </ConfirmationProvider>
      </SyncProvider>
    </MemberProvider>
  );
}
