import type { ReactNode } from 'react';

import { NoPermissionState } from '@/ui/feedback/NoPermissionState';

import { DetailScreen } from './DetailScreen';

interface NoPermissionScreenProps {
  title: string;
  message: string;
  isForm?: boolean;
}

/** Replaces a screen that the member reached by a link, or whose role changed while it was open. */
export function NoPermissionScreen({ title, message, isForm }: NoPermissionScreenProps): ReactNode {
  return (
    <DetailScreen title={title} backIcon={isForm ? 'close' : 'back'}>
      <NoPermissionState message={message} />
    </DetailScreen>
  );
}
