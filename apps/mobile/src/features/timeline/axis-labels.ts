import { type Timeline } from '@graftline/clinical';

export interface AxisLabel {
  text: string;
  center: number;
  isToday: boolean;
}

/** Returns the labels of the ticks and of today, without those that would run into another. Today always stays. */
export function listAxisLabels(
  { ticks, todayPosition }: Pick<Timeline, 'ticks' | 'todayPosition'>,
  trackWidth: number,
  characterWidth: number,
): AxisLabel[] {
  const areOverlapping = (first: AxisLabel, second: AxisLabel): boolean =>
    Math.abs(first.center - second.center) <
    ((first.text.length + second.text.length) / 2 + 1) * characterWidth;

  const labels =
    todayPosition === null ? [] : [{ text: 'Now', center: todayPosition * trackWidth, isToday: true }];
  for (const tick of ticks) {
    const label = { text: tick.label, center: tick.position * trackWidth, isToday: false };
    if (!labels.some((otherLabel) => areOverlapping(label, otherLabel))) labels.push(label);
  }
  return labels;
}
