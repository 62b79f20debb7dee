import type { ReactNode } from 'react';

import { NoPermissionState } from '@/ui/feedback/NoPermissionState';

import { DetailScreen } from './DetailScreen';

/** Replaces a screen that the member reached by a link, or whose role changed while it was open. */
export function NoPermissionScreen({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <DetailScreen title={title}>
      <NoPermissionState message={message} />
    </DetailScreen>
  );
}
