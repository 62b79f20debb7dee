import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';

const DEFAULT_MESSAGE = 'Your role does not include this. Ask an admin if you need it.';

export function NoPermissionState({ message = DEFAULT_MESSAGE }: { message?: string }): ReactNode {
  return <EmptyState icon="lock" title="No access" message={message} />;
}
