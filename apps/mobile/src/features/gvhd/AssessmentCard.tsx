import { type CalendarDate, formatDateWithTransplantDay, isActive } from '@graftline/clinical';
import { type ReactNode } from 'react';

import { useStrikeDescription } from '@/features/records/strike/useStrikeDescription';
import { Badge } from '@/ui/Badge';
import { BadgedLines } from '@/ui/BadgedLines';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Column';
import { SyncMark } from '@/ui/feedback/SyncMark';
import { preventFindingWrapping } from '@/ui/no-break-space';
import { SeverityBadge } from '@/ui/SeverityBadge';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

import { type AssessmentView } from './assessment-view';
import { openAssessment } from './open-assessment';

interface AssessmentCardProps {
  view: AssessmentView;
  transplantDate: CalendarDate | null;
}

export function AssessmentCard({ view, transplantDate }: AssessmentCardProps): ReactNode {
  const { record, banner, description, isPartial } = view;
  const describeStrike = useStrikeDescription();
  const isStruck = !isActive(record);
  const dateText = formatDateWithTransplantDay(record.date, transplantDate);
  const subtitle = isStruck ? describeStrike(record) : preventFindingWrapping(description);

  return (
    <Card severity={isStruck ? null : banner.severity} onPress={() => openAssessment(view)}>
      <BadgedLines
        gap={2}
        heading={
          <Text variant="row" isStruck={isStruck}>
            {dateText}
          </Text>
        }
        badge={
          <Column gap={spacing.xs} isCentered>
            <SeverityBadge label={banner.result} severity={banner.severity} isStruck={isStruck} />
            {isPartial && <Badge label="Partial" />}
          </Column>
        }
      >
        <Text variant="meta">{subtitle}</Text>
        <SyncMark state={record.syncState} />
      </BadgedLines>
    </Card>
  );
}
