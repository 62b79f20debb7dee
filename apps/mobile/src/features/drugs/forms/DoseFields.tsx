import { DOSE_UNIT_LABELS, DOSE_UNITS, DRUG_FREQUENCIES, DRUG_ROUTES } from '@graftline/clinical';
import { type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Column } from '@/ui/Column';
import { DropdownField } from '@/ui/form/DropdownField';
import { TextField } from '@/ui/form/TextField';
import { buildOptions } from '@/ui/option';
import { spacing } from '@/ui/theme/tokens';

import { type DoseInput, OTHER_FREQUENCY } from './dose-fields';

const UNIT_OPTIONS = buildOptions(DOSE_UNITS, DOSE_UNIT_LABELS);
const ROUTE_OPTIONS = DRUG_ROUTES.map((value) => ({ value, label: value }));
const FREQUENCY_OPTIONS = [...DRUG_FREQUENCIES, OTHER_FREQUENCY].map((value) => ({ value, label: value }));

export function DoseFields(): ReactNode {
  const { control } = useFormContext<DoseInput>();
  const hasOtherFrequency = useWatch({ control, name: 'frequency.choice' }) === OTHER_FREQUENCY;

  return (
    <>
      <View style={{ flexDirection: 'row', gap: spacing.md }}>
        <Column isFlexible>
          <TextField
            control={control}
            name="dose"
            label="Dose"
            inputMode="decimal"
            autoComplete="off"
            isMono
          />
        </Column>
        <Column isFlexible>
          <DropdownField control={control} name="unit" label="Unit" options={UNIT_OPTIONS} />
        </Column>
      </View>
      <DropdownField control={control} name="route" label="Route" options={ROUTE_OPTIONS} />
      <DropdownField
        control={control}
        name="frequency.choice"
        label="Frequency"
        options={FREQUENCY_OPTIONS}
      />
      {hasOtherFrequency && (
        <TextField
          control={control}
          name="frequency.otherText"
          label="Other frequency"
          hint="Spell it out: abbreviations such as QD and QOD are easily misread."
        />
      )}
      <TextField
        control={control}
        name="targetTrough"
        label="Target trough (optional)"
        placeholder="Range and unit"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
