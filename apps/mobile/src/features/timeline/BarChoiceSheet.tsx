import { describeBarDates, type TimelineBar, type TimelineRow } from '@graftline/clinical';
import { type ReactNode } from 'react';

import { Badge } from '@/ui/Badge';
import { Column } from '@/ui/Column';
import { DividedRows } from '@/ui/DividedRows';
import { ListRow } from '@/ui/ListRow';
import { SeverityBadge } from '@/ui/SeverityBadge';
import { Sheet } from '@/ui/sheets/Sheet';

interface BarChoiceSheetProps extends TimelineRow {
  onChoose: (bar: TimelineBar) => void;
  onClose: () => void;
}

/** Lists bars that are too close together to tap one by one. */
export function BarChoiceSheet({ label, bars, onChoose, onClose }: BarChoiceSheetProps): ReactNode {
  return (
    <Sheet title={label} message="Choose the record to open." onClose={onClose}>
      {(closeSheet) => (
        <Column>
          <DividedRows>
            {bars.map((bar) => (
              <ListRow
                key={bar.start}
                title={describeBarDates(bar)}
                trailing={<BarBadge bar={bar} />}
                onPress={() => closeSheet(() => onChoose(bar))}
              />
            ))}
          </DividedRows>
        </Column>
      )}
    </Sheet>
  );
}

function BarBadge({ bar: { period } }: { bar: TimelineBar }): ReactNode {
  if (period.table === 'drugCourses') return <Badge label={period.title} tone="primary" />;
  return <SeverityBadge label={period.title} severity={period.severity} />;
}
