import type { ReactNode } from 'react';

import { NoPermissionScreen } from '@/ui/screens/NoPermissionScreen';

export function MonitorIdentifiersScreen(): ReactNode {
  return (
    <NoPermissionScreen
      title="Patient identifiers"
      message="A monitor sees subject IDs and initials, never MRNs or birth dates."
    />
  );
}
