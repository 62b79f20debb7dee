import { type ReactNode } from 'react';

import { Notice } from '@/ui/feedback/Notice';

export function UnsentSaeNotice(): ReactNode {
  return (
    <Notice
      tone="error"
      icon="warning"
      message="No one has been alerted yet: the serious event has not synced. Tell an investigator directly."
    />
  );
}
