import { type BarBox, type TimelineBar } from '@graftline/clinical';

import { sizes } from '@/ui/theme/tokens';

export interface TouchTarget {
  bars: [TimelineBar, ...TimelineBar[]];
  left: number;
  right: number;
}

/**
 * Returns touch areas that cover one row's bars without overlapping. Bars that fit under one thumb share an
 * area, and a narrow area grows on both sides, as far as its neighbors allow.
 */
export function listTouchTargets(boxes: readonly BarBox[]): TouchTarget[] {
  const targets = groupCloseBars(boxes).map(expandTarget);

  return targets.map(({ bars, left, right }, index) => {
    const leftOverlap = Math.max(0, (targets[index - 1]?.right ?? left) - left);
    const rightOverlap = Math.max(0, right - (targets[index + 1]?.left ?? right));
    return { bars, left: left + leftOverlap / 2, right: right - rightOverlap / 2 };
  });
}

function groupCloseBars(boxes: readonly BarBox[]): TouchTarget[] {
  const groups: TouchTarget[] = [];
  for (const { bar, left, right } of boxes) {
    const group = groups.at(-1);
    if (group !== undefined && right - group.left < sizes.touchTarget) {
      group.bars.push(bar);
      group.right = right;
    } else {
      groups.push({ bars: [bar], left, right });
    }
  }
  return groups;
}

function expandTarget({ bars, left, right }: TouchTarget): TouchTarget {
  const padding = Math.max(0, sizes.touchTarget - (right - left)) / 2;
  return { bars, left: left - padding, right: right + padding };
}
