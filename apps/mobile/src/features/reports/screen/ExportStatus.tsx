import type { ReactNode } from 'react';

import type { ExportState } from '@/features/documents/useDocumentExport';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Column';
import { Notice } from '@/ui/feedback/Notice';
import { ProgressBar } from '@/ui/feedback/ProgressBar';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

export function ExportStatus({ state, onCancel }: { state: ExportState; onCancel: () => void }): ReactNode {
  if (state.status === 'failed') return <Notice tone="error" message={state.message} />;
  if (state.status !== 'creating') return null;
  return (
    <Card>
      <Row gap={spacing.lg}>
        <Column isFlexible gap={spacing.sm}>
          <Text variant="control">Preparing the file</Text>
          <ProgressBar label="Preparing the file" fraction={state.progress} />
        </Column>
        <Button isCompact variant="tonal" label="Cancel" onPress={onCancel} />
      </Row>
    </Card>
  );
}
