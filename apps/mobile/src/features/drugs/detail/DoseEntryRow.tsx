import { describeDosePeriod, type DosePeriod, formatDate, formatDose } from '@graftline/clinical';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { formatAdministration } from '@/features/drugs/course-text';
import { StrikableRow } from '@/features/records/strike/StrikableRow';
import { useStrikeDescription } from '@/features/records/strike/useStrikeDescription';
import { type DrugCourse, type Patient } from '@/sync/local-records';
import { useMemberName } from '@/sync/useMemberName';
import { Badge } from '@/ui/Badge';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

interface DoseEntryRowProps {
  patient: Patient;
  period: DosePeriod<DrugCourse>;
  canEdit: boolean;
}

export function DoseEntryRow({ patient, period, canEdit }: DoseEntryRowProps): ReactNode {
  const { entry, state } = period;
  const getMemberName = useMemberName();
  const describeStrike = useStrikeDescription();
  const isStruck = state === 'struck';
  const dose = formatDose(entry);
  const dates = describeDosePeriod(period);
  const details = [
    formatAdministration(entry),
    entry.changeReason !== null && `Reason: ${entry.changeReason}`,
    entry.notes !== null && `Notes: ${entry.notes}`,
  ]
    .filter(Boolean)
    .join('\n');
  const authorship = isStruck ? describeStrike(entry) : getMemberName(entry.createdBy);

  return (
    <StrikableRow
      patient={patient}
      target={{ table: 'drugCourses', record: entry, title: `${entry.drug} ${dose}`, date: entry.startDate }}
      strikeLabel={`Strike dose: ${dose}, ${formatDate(entry.startDate)}`}
      canEdit={canEdit}
    >
      <View
        accessible
        role="group"
        aria-label={[dose, state, dates, details, authorship].join(', ')}
        style={{ gap: 2, paddingVertical: spacing.md }}
      >
        <Row isWrapping>
          <Text variant="number" isStruck={isStruck}>
            {dose}
          </Text>
          {state === 'current' && <Badge label="Current" tone="primary" />}
        </Row>
        <Text variant="control" isStruck={isStruck}>
          {dates}
        </Text>
        <Text variant="detail" isStruck={isStruck}>
          {details}
        </Text>
        <Text variant="meta">{authorship}</Text>
      </View>
    </StrikableRow>
  );
}
