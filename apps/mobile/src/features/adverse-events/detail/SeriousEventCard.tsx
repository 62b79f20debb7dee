import {
  formatDateTime,
  formatSaeCountdown,
  getSaeDeadline,
  SERIOUS_CRITERION_LABELS,
} from '@graftline/clinical';
import { type ReactNode, useState } from 'react';

import { useSaeAlertWarning } from '@/features/adverse-events/useSaeAlertWarning';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/feedback/Notice';
import { LabelledValue } from '@/ui/LabelledValue';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';
import { useNow } from '@/ui/useNow';

import { type EventSectionProps } from './event-props';
import { ReportSheet } from './ReportSheet';

export function SeriousEventCard({ patient, event, canEdit }: EventSectionProps): ReactNode {
  const { seriousCriteria, awareAt, reportedAt } = event.toxicity;
  const now = useNow();
  const alertWarning = useSaeAlertWarning([event.toxicity]);
  const [isReporting, setIsReporting] = useState(false);
  const deadline = getSaeDeadline(event.toxicity);
  const criterionLabels = seriousCriteria.map((criterion) => SERIOUS_CRITERION_LABELS[criterion]);

  return (
    <Card style={{ gap: spacing.md }}>
      <Row isSpread isWrapping>
        <Text role="heading" variant="row">
          Serious event
        </Text>
        {deadline !== null && (
          <Badge label={`Report ${formatSaeCountdown(deadline, now)}`} tone="error" icon="clock" />
        )}
        {reportedAt !== null && <Badge label="Report recorded" tone="primary" icon="check" />}
      </Row>
      {alertWarning !== null && <Notice tone="error" icon="warning" message={alertWarning} />}
      <LabelledValue label="Criteria" value={criterionLabels.join(', ') || 'None recorded'} />
      {awareAt !== null && <LabelledValue label="Site became aware" value={formatDateTime(awareAt)} />}
      {deadline !== null && <LabelledValue label="Deadline" value={formatDateTime(deadline)} />}
      {reportedAt !== null && <LabelledValue label="Reported" value={formatDateTime(reportedAt)} />}
      {canEdit && deadline !== null && (
        <Button label="Mark reported" variant="outline" onPress={() => setIsReporting(true)} />
      )}
      {isReporting && <ReportSheet patient={patient} event={event} onClose={() => setIsReporting(false)} />}
    </Card>
  );
}
