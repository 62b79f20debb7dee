import {
  type CalendarDate,
  formatDateWithTransplantDay,
  formatDayAndMonth,
  formatSignedDay,
  getTransplantDay,
} from '@graftline/clinical';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { type AssessmentView, describeResult, getOrganTile } from '@/features/gvhd/assessment-view';
import { openAssessment } from '@/features/gvhd/open-assessment';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';

import { GridCell } from './GridCell';
import { GRID_GAP, useGridRowHeights } from './useGridRowHeights';

interface VisitColumnProps {
  view: AssessmentView;
  transplantDate: CalendarDate | null;
  width: number;
}

export function VisitColumn({ view, transplantDate, width }: VisitColumnProps): ReactNode {
  const heights = useGridRowHeights();
  const { date } = view.record;
  const year = date.slice(0, 4);

  return (
    <Pressable onPress={() => openAssessment(view)} style={{ width, gap: GRID_GAP, paddingLeft: GRID_GAP }}>
      <View
        role="img"
        aria-label={`Visit on ${formatDateWithTransplantDay(date, transplantDate)}.`}
        style={{ height: heights.heading, alignItems: 'center' }}
      >
        <Text variant="numberSmall" numberOfLines={1}>
          {transplantDate === null ? year : formatSignedDay(getTransplantDay(transplantDate, date))}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {formatDayAndMonth(date)}
        </Text>
      </View>
      <GridCell
        label={view.shortResult}
        accessibleName={`${describeResult(view)}.`}
        severity={view.banner.severity}
        height={heights.overall}
        variant="control"
      />
      {view.organs.map((organ) => {
        const { label, severity } = getOrganTile(organ);
        return (
          <GridCell
            key={organ.label}
            label={organ.hasNonGvhdCause ? `${label}*` : label}
            accessibleName={`${organ.label}: ${organ.levelLabel}${organ.hasNonGvhdCause ? ', another cause' : ''}.`}
            severity={severity}
            height={heights.organ}
            variant="number"
          />
        );
      })}
    </Pressable>
  );
}
