import { formatDateRange, type Timeline } from '@graftline/clinical';
import { type ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

interface PagerProps {
  timeline: Timeline;
  /** 0 is the latest page. */
  pageIndex: number;
  onChange: (pageIndex: number) => void;
}

export function Pager({ timeline, pageIndex, onChange }: PagerProps): ReactNode {
  return (
    <Row isSpread>
      <Button
        label="Earlier"
        variant="text"
        isDisabled={pageIndex >= timeline.pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
      <Text variant="meta" isCentered aria-live="polite">
        {formatDateRange(timeline.startDate, timeline.endDate)}
      </Text>
      <Button
        label="Later"
        variant="text"
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
    </Row>
  );
}
