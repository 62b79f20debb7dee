import { ATTRIBUTION_LABELS, ATTRIBUTIONS } from '@graftline/clinical';
import { type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { Card } from '@/ui/Card';
import { CardHeader } from '@/ui/CardHeader';
import { ChoiceField } from '@/ui/form/ChoiceField';
import { buildOptions } from '@/ui/option';
import { Text } from '@/ui/Text';

import { type ToxicityInput } from './toxicity-fields';

interface AttributionCardProps {
  /** The name of the member who set the attribution, when the user may not change it. */
  lockedBy?: string;
}

export function AttributionCard({ lockedBy }: AttributionCardProps): ReactNode {
  const { control } = useFormContext<ToxicityInput>();
  const isLocked = lockedBy !== undefined;

  return (
    <Card>
      <CardHeader
        title="Attribution"
        trailing={<Text variant="label">{isLocked ? 'Locked' : 'Required'}</Text>}
      />
      <ChoiceField
        control={control}
        name="attribution"
        label="Attribution"
        isLabelHidden
        options={buildOptions(ATTRIBUTIONS, ATTRIBUTION_LABELS)}
        isDisabled={isLocked}
        hint={isLocked ? `Set by ${lockedBy}. Only they or an investigator can change it.` : undefined}
      />
    </Card>
  );
}
