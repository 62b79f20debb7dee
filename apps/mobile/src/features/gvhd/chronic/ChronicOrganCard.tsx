import {
  CHRONIC_ORGAN_LABELS,
  CHRONIC_SCORES,
  type ChronicOrgan,
  explainLungScore,
  getChronicCriteria,
  getFev1Score,
} from '@graftline/clinical';
import { type ReactNode, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { CardHeader } from '@/ui/CardHeader';
import { FieldFrame } from '@/ui/form/FieldFrame';
import { NumberField } from '@/ui/form/NumberField';
import { Checkbox } from '@/ui/inputs/Checkbox';
import { GradedOption } from '@/ui/inputs/GradedOption';
import { RadioGroup } from '@/ui/inputs/RadioGroup';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import {
  type ChronicFormInput,
  type ChronicFormValues,
  type LiveChronicFindings,
} from './chronic-form-schema';
import { NON_GVHD_LABEL } from './chronic-view';

interface ChronicOrganCardProps {
  form: UseFormReturn<ChronicFormInput, unknown, ChronicFormValues>;
  organ: ChronicOrgan;
  findings: LiveChronicFindings;
  /** Undefined without an earlier visit; null when that visit did not assess the organ. */
  previousScore: number | null | undefined;
  onCollapse: () => void;
}

// Without a delay, the second tap of a double tap would score the organ that moves up under the finger.
const COLLAPSE_DELAY_MS = 300;

export function ChronicOrganCard({
  form,
  organ,
  findings,
  previousScore,
  onCollapse,
}: ChronicOrganCardProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: `scores.${organ}` });
  const { scores, fev1Pct, nonGvhdOrgans } = findings;
  const label = CHRONIC_ORGAN_LABELS[organ];
  const isScored = scores[organ] !== null;
  const [wasScoredOnOpen] = useState(isScored);
  const fev1Score = organ === 'lungs' && fev1Pct !== null ? getFev1Score(fev1Pct) : null;

  function chooseScore(score: number): void {
    field.onChange(score);
    setTimeout(onCollapse, COLLAPSE_DELAY_MS);
  }

  function changeCause(hasNonGvhdCause: boolean): void {
    const otherOrgans = nonGvhdOrgans.filter((nonGvhdOrgan) => nonGvhdOrgan !== organ);
    form.setValue('nonGvhdOrgans', hasNonGvhdCause ? [...otherOrgans, organ] : otherOrgans, {
      shouldDirty: true,
    });
    form.clearErrors(field.name);
  }

  return (
    <Card>
      <CardHeader
        title={label}
        trailing={
          previousScore !== undefined && (
            <Text variant="meta">Last visit: {previousScore ?? 'not assessed'}</Text>
          )
        }
      />
      {organ === 'lungs' && (
        <NumberField
          control={form.control}
          name="fev1Pct"
          label="FEV1"
          unit="FEV1, % of predicted"
          hint={explainLungScore(findings) ?? 'Optional. FEV1 sets the lowest possible lung score.'}
          isLabelHidden
        />
      )}
      <FieldFrame name={field.name} error={isScored ? undefined : fieldState.error?.message}>
        <RadioGroup label={label}>
          {CHRONIC_SCORES.map((score) => (
            <GradedOption
              key={score}
              grade={score}
              description={getChronicCriteria(organ, score)}
              aria-label={`${label} score ${score}: ${getChronicCriteria(organ, score)}`}
              isSelected={score === scores[organ]}
              isDisabled={fev1Score !== null && score < fev1Score}
              onPress={() => chooseScore(score)}
            />
          ))}
        </RadioGroup>
      </FieldFrame>
      <Checkbox
        label={NON_GVHD_LABEL}
        aria-label={`${label}: ${NON_GVHD_LABEL}`}
        isChecked={nonGvhdOrgans.includes(organ)}
        onChange={changeCause}
      />
      {(wasScoredOnOpen || fev1Score !== null) && (
        <Row>
          {field.value !== null && (
            <Button
              variant="outline"
              label="Clear score"
              aria-label={`${label}: Clear score`}
              onPress={() => field.onChange(null)}
              isFlexible
            />
          )}
          <Button
            variant="outline"
            label="Done"
            aria-label={`${label}: Done`}
            onPress={onCollapse}
            isFlexible
          />
        </Row>
      )}
    </Card>
  );
}
