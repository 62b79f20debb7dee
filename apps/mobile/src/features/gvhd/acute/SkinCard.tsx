import { type RashExtentByRegion } from '@graftline/clinical';
import { type ReactElement, useState } from 'react';

import { Button } from '@/ui/Button';
import { Column } from '@/ui/Column';
import { NumberField } from '@/ui/form/NumberField';
import { Row } from '@/ui/Row';

import { type AcuteCardProps, AcuteOrganCard } from './AcuteOrganCard';
import { BodyRegionSheet } from './BodyRegionSheet';
import { FindingCheckbox } from './FindingCheckbox';

interface SkinCardProps extends AcuteCardProps {
  onEstimate: (skinBsaPct: number) => void;
}

export function SkinCard({ control, input, criteria, onEstimate }: SkinCardProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [extents, setExtents] = useState<RashExtentByRegion>({});

  return (
    <AcuteOrganCard organ="skin" title="Skin" input={input} criteria={criteria}>
      <NumberField
        control={control}
        name="skinBsaPct"
        label="Rash area"
        unit="% body surface with rash"
        nextField="bilirubinMgDl"
        isLabelHidden
      />
      <Row>
        <Column isFlexible>
          <FindingCheckbox control={control} criteria={criteria} name="hasBullaeOrDesquamation" />
        </Column>
        <Button variant="text" label="By region" onPress={() => setIsSheetOpen(true)} />
      </Row>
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
