import {
  ACTION_TAKEN_LABELS,
  ACTIONS_TAKEN,
  EXPECTEDNESS_LABELS,
  EXPECTEDNESS_VALUES,
  OUTCOME_LABELS,
  OUTCOMES,
} from '@graftline/clinical';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { CheckboxField } from '@/ui/form/CheckboxField';
import { ChoiceField } from '@/ui/form/ChoiceField';
import { Icon } from '@/ui/Icon';
import { LabelledValue } from '@/ui/LabelledValue';
import { ListRow } from '@/ui/ListRow';
import { buildOptions } from '@/ui/option';
import { Pressable } from '@/ui/Pressable';

import { ExpandableCard } from './ExpandableCard';
import { type ToxicityInput } from './toxicity-fields';

export function MoreDetailsCard({ isFatal }: { isFatal: boolean }): ReactNode {
  const { control, getValues } = useFormContext<ToxicityInput>();
  const [isExpanded, setIsExpanded] = useState(() =>
    getValues(['outcome', 'actionTaken', 'expectedness', 'presentAtBaseline']).some(Boolean),
  );

  const header = (
    <Pressable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <ListRow
        title="More details"
        subtitle="Outcome, action, expected, baseline"
        icon="list"
        trailing={<Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={18} color="textSecondary" />}
      />
    </Pressable>
  );

  return (
    <ExpandableCard header={header} isExpanded={isExpanded}>
      {isFatal ? (
        <LabelledValue label="Outcome" value="Fatal, because the grade is 5" />
      ) : (
        <ChoiceField
          control={control}
          name="outcome"
          label="Outcome"
          options={buildOptions(OUTCOMES, OUTCOME_LABELS)}
          isClearable
        />
      )}
      <ChoiceField
        control={control}
        name="actionTaken"
        label="Action taken with study treatment"
        options={buildOptions(ACTIONS_TAKEN, ACTION_TAKEN_LABELS)}
        isClearable
      />
      <ChoiceField
        control={control}
        name="expectedness"
        label="Expectedness"
        options={buildOptions(EXPECTEDNESS_VALUES, EXPECTEDNESS_LABELS)}
        isClearable
      />
      <CheckboxField
        control={control}
        name="presentAtBaseline"
        label="Present at baseline"
        description="It began before study treatment. The study report counts it only if it worsens."
      />
    </ExpandableCard>
  );
}
