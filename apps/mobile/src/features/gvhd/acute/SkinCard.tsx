import { type RashExtentByRegion } from '@graftline/clinical';
import { type ReactNode, useState } from 'react';

import { Button } from '@/ui/Button';
import { NumberField } from '@/ui/form/NumberField';

import { type AcuteCardProps, AcuteOrganCard } from './AcuteOrganCard';
import { BodyRegionSheet } from './BodyRegionSheet';
import { FindingCheckbox } from './FindingCheckbox';

interface SkinCardProps extends AcuteCardProps {
  onEstimate: (skinBsaPct: number) => void;
}

export function SkinCard({ control, input, criteria, onEstimate }: SkinCardProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [extents, setExtents] = useState<RashExtentByRegion>({});

  return (
    <AcuteOrganCard
      organ="skin"
      title="Skin"
      input={input}
      criteria={criteria}
      action={<Button variant="text" label="By region" onPress={() => setIsSheetOpen(true)} />}
    >
      <NumberField
        control={control}
        name="skinBsaPct"
        label="Rash area"
        unit="rash, % body surface"
        nextField="bilirubinMgDl"
        isLabelHidden
      />
      <FindingCheckbox control={control} criteria={criteria} name="hasBullaeOrDesquamation" />
      {isSheetOpen && (
        <BodyRegionSheet
          extents={extents}
          onChange={setExtents}
          onApply={onEstimate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </AcuteOrganCard>
  );
}
