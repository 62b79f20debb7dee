import type { ReactNode } from 'react';

import { Card } from '@/ui/Card';
import { CardHeader } from '@/ui/CardHeader';

export function FieldGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <Card style={{ gap: 14 }}>
      {title !== undefined && <CardHeader title={title} />}
      {children}
    </Card>
  );
}
