import { SERIOUS_CRITERIA, SERIOUS_CRITERION_LABELS } from '@graftline/clinical';
import { type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { CheckboxGroupField } from '@/ui/form/CheckboxGroupField';
import { DateTimeField } from '@/ui/form/DateTimeField';
import { SwitchField } from '@/ui/form/SwitchField';
import { ListRow } from '@/ui/ListRow';
import { buildOptions } from '@/ui/option';

import { ExpandableCard } from './ExpandableCard';
import { type ToxicityInput } from './toxicity-fields';

export function SeriousnessCard({ isFatal }: { isFatal: boolean }): ReactNode {
  const { control } = useFormContext<ToxicityInput>();
  const isSerious = useWatch({ control, name: 'serious' }) || isFatal;
  const criteria = SERIOUS_CRITERIA.filter((criterion) => !(isFatal && criterion === 'death'));

  const header = isFatal ? (
    <ListRow title="Serious" subtitle="Grade 5 meets the criterion of death" icon="warning" value="Yes" />
  ) : (
    <SwitchField control={control} name="serious" label="Serious" icon="warning" />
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
