import { type AcuteCriteria, type AcuteOrgan, getAcuteOrganStage, gradeAcuteGvhd } from '@graftline/clinical';
import { type ReactNode } from 'react';
import { type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/ui/Card';
import { CardHeader } from '@/ui/CardHeader';
import { SeverityBadge } from '@/ui/SeverityBadge';
import { spacing } from '@/ui/theme/tokens';

import { type AcuteFormInput, type AcuteFormValues, acuteOrganSchemas } from './acute-form-schema';
import { formatStage } from './acute-view';

export interface AcuteCardProps {
  control: Control<AcuteFormInput, unknown, AcuteFormValues>;
  input: AcuteFormInput;
  criteria: AcuteCriteria;
}

interface AcuteOrganCardProps extends Omit<AcuteCardProps, 'control'> {
  organ: AcuteOrgan;
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

/** One organ's fields under its live stage. */
export function AcuteOrganCard({
  organ,
  title,
  input,
  criteria,
  action,
  children,
}: AcuteOrganCardProps): ReactNode {
  const findings = acuteOrganSchemas[organ].safeParse(input);
  const stage = findings.success
    ? getAcuteOrganStage(gradeAcuteGvhd({ ...findings.data, criteria }), organ)
    : null;
  const stageLabel = findings.success ? formatStage(stage) : 'Check entry';

  return (
    <Card>
      <CardHeader
        title={title}
        trailing={
          <>
            {action && <View style={styles.action}>{action}</View>}
            <View accessible role="status" aria-label={`${title}: ${stageLabel}`}>
              <SeverityBadge label={stageLabel} severity={stage} />
            </View>
          </>
        }
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target overhangs the header, which then has the same height in every card.
  action: { marginVertical: -spacing.sm, marginRight: spacing.xs },
});
