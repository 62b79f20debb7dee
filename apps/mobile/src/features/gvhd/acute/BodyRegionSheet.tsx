import { BODY_REGIONS, type RashExtent, type RashExtentByRegion, sumRashArea } from '@graftline/clinical';
import { type ReactNode } from 'react';

import { CardHeader } from '@/ui/CardHeader';
import { Column } from '@/ui/Column';
import { ChoiceChips } from '@/ui/inputs/ChoiceChips';
import { type Option } from '@/ui/option';
import { Sheet } from '@/ui/sheets/Sheet';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

interface BodyRegionSheetProps {
  extents: RashExtentByRegion;
  onChange: (extents: RashExtentByRegion) => void;
  onApply: (skinBsaPct: number) => void;
  onClose: () => void;
}

const EXTENT_OPTIONS: Option<RashExtent>[] = [
  { value: 'none', label: 'None' },
  { value: 'half', label: 'Half' },
  { value: 'whole', label: 'Whole' },
];

export function BodyRegionSheet({ extents, onChange, onApply, onClose }: BodyRegionSheetProps): ReactNode {
  const { exactBsaPct, skinBsaPct } = sumRashArea(extents);

  return (
    <Sheet
      title="Rash by region"
      message="The rule of nines, for adults. A child’s proportions differ."
      primaryAction={{ label: `Use ${skinBsaPct}%`, onPress: () => onApply(skinBsaPct) }}
      closeLabel="Cancel"
      onClose={onClose}
    >
      <Column gap={spacing.sm}>
        {BODY_REGIONS.map(({ id, label, bsaPct }) => (
          <CardHeader
            key={id}
            title={label}
            subtitle={`${bsaPct}%`}
            trailing={
              <ChoiceChips
                isCompact
                label={label}
                options={EXTENT_OPTIONS}
                value={extents[id] ?? 'none'}
                onChange={(extent) => onChange({ ...extents, [id]: extent })}
              />
            }
          />
        ))}
      </Column>
      <Text variant="row" isCentered>
        Total {exactBsaPct}%{exactBsaPct !== skinBsaPct && `, rounded up to ${skinBsaPct}%`}
      </Text>
    </Sheet>
  );
}
