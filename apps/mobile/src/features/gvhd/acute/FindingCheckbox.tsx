import { ACUTE_FINDING_DEFINITIONS, ACUTE_FINDING_LABELS, type AcuteFinding } from '@graftline/clinical';
import { type ReactNode } from 'react';

import { CheckboxField } from '@/ui/form/CheckboxField';

import { type AcuteCardProps } from './AcuteOrganCard';

interface FindingCheckboxProps extends Omit<AcuteCardProps, 'input'> {
  name: AcuteFinding;
}

export function FindingCheckbox({ control, criteria, name }: FindingCheckboxProps): ReactNode {
  return (
    <CheckboxField
      control={control}
      name={name}
      label={ACUTE_FINDING_LABELS[name]}
      description={ACUTE_FINDING_DEFINITIONS[criteria][name]}
    />
  );
}
