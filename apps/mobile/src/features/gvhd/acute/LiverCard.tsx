import { type ReactNode } from 'react';

import { NumberField } from '@/ui/form/NumberField';

import { type AcuteCardProps, AcuteOrganCard } from './AcuteOrganCard';

export function LiverCard({ control, input, criteria }: AcuteCardProps): ReactNode {
  return (
    <AcuteOrganCard organ="liver" title="Liver" input={input} criteria={criteria}>
      <NumberField
        control={control}
        name="bilirubinMgDl"
        label="Total bilirubin"
        unit="total bilirubin, mg/dL"
        nextField="stoolMlDay"
        isDecimal
        isLabelHidden
      />
    </AcuteOrganCard>
  );
}
