import { type AcuteCriteria, type AcuteOrgan, getAcuteOrganStage, gradeAcuteGvhd } from '@graftline/clinical';
import { type ReactElement, type ReactNode } from 'react';
import { type Control } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '@/ui/Card';
import { CardHeader } from '@/ui/CardHeader';
import { SeverityBadge } from '@/ui/SeverityBadge';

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
  children: ReactNode;
}

/** One organ's fields under its live stage. */
export function AcuteOrganCard({
  organ,
  title,
  input,
  criteria,
  children,
}: AcuteOrganCardProps): ReactElement {
  const findings = acuteOrganSchemas[organ].safeParse(input);
  const stage = findings.success
    ? getAcuteOrganStage(gradeAcuteGvhd({ ...findings.data, criteria }), organ)
    : null;
  const stageLabel = findings.success ? formatStage(stage) : 'Check entry';

  return (
    <Card>
      <View accessible role="heading" aria-label={`${title}: ${stageLabel}`}>
        <CardHeader title={title} trailing={<SeverityBadge label={stageLabel} severity={stage} />} />
      </View>
      {children}
    </Card>
  );
}
