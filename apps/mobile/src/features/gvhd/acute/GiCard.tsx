import { type ReactNode, useState } from 'react';

import { Button } from '@/ui/Button';
import { NumberField } from '@/ui/form/NumberField';
import { Row } from '@/ui/Row';

import { type AcuteCardProps, AcuteOrganCard } from './AcuteOrganCard';
import { FindingCheckbox } from './FindingCheckbox';

interface GiCardProps extends AcuteCardProps {
  previousWeightKg: number | null;
}

export function GiCard({ control, input, criteria, previousWeightKg }: GiCardProps): ReactNode {
  // Hidden until asked for: an adult's weight entered here would change the thresholds.
  const [isWeightShown, setIsWeightShown] = useState(
    previousWeightKg !== null || input.pediatricWeightKg !== '',
  );
  const weightReminder =
    previousWeightKg === null ? 'Leave blank for an adult.' : `Last recorded: ${previousWeightKg} kg.`;

  return (
    <AcuteOrganCard organ="gi" title="GI tract" input={input} criteria={criteria}>
      <NumberField
        control={control}
        name="stoolMlDay"
        label="Stool volume"
        unit="stool, mL/day"
        nextField={isWeightShown ? 'pediatricWeightKg' : undefined}
        isLabelHidden
      />
      {isWeightShown && (
        <NumberField
          control={control}
          name="pediatricWeightKg"
          label="Child’s weight"
          unit="child’s weight, kg"
          hint={`Stages stool in mL/kg/day. ${weightReminder}`}
          isDecimal
          isLabelHidden
        />
      )}
      <FindingCheckbox control={control} criteria={criteria} name="upperGi" />
      <FindingCheckbox control={control} criteria={criteria} name="hasSeverePainOrIleus" />
      {!isWeightShown && (
        <Row>
          <Button
            variant="text"
            icon="add"
            label="Add a child’s weight"
            onPress={() => setIsWeightShown(true)}
          />
        </Row>
      )}
    </AcuteOrganCard>
  );
}
