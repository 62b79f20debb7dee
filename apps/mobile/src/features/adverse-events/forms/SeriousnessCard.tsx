import { SERIOUS_CRITERIA, SERIOUS_CRITERION_LABELS } from '@graftline/clinical';
import { type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { CheckboxGroupField } from '@/ui/form/CheckboxGroupField';
import { DateTimeField } from '@/ui/form/DateTimeField';
import { SwitchRow } from '@/ui/SwitchRow';

import { ExpandableCard } from './ExpandableCard';
import { buildOptions } from './options';
import { type ToxicityInput } from './toxicity-fields';

export function SeriousnessCard({ isFatal }: { isFatal: boolean }): ReactNode {
  const { control } = useFormContext<ToxicityInput>();
  const { field } = useController({ control, name: 'serious' });
  const isSerious = isFatal || field.value;
  const criteria = SERIOUS_CRITERIA.filter((criterion) => !(isFatal && criterion === 'death'));

  const header = (
    <SwitchRow
      label="Serious"
      description={isFatal ? 'Grade 5 is always serious, with death as a criterion.' : undefined}
      icon="warning"
      isOn={isSerious}
      isDisabled={isFatal}
      onChange={field.onChange}
    />
  );

  return (
    <ExpandableCard header={header} isExpanded={isSerious}>
      <CheckboxGroupField
        control={control}
        name="seriousCriteria"
        label={isFatal ? 'Other criteria met' : 'Criteria met'}
        options={buildOptions(criteria, SERIOUS_CRITERION_LABELS)}
      />
      <DateTimeField
        control={control}
        name="awareAt"
        label="Site became aware"
        hint="The report is due 24 hours after this time."
      />
      <DateTimeField control={control} name="reportedAt" label="Reported" placeholder="Not yet" isClearable />
    </ExpandableCard>
  );
}
