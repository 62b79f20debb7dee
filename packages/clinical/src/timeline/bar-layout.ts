import { type TimelineBar } from './timeline';

/** Widths are in the caller's unit of length. */
export interface TrackMetrics {
  trackWidth: number;
  /** The width of one character of a bar's label. */
  characterWidth: number;
  dayCount: number;
}

export interface BarBox {
  bar: TimelineBar;
  left: number;
  right: number;
}

export interface BarLayout extends BarBox {
  isLabelVisible: boolean;
}

/** How far an edge may move from its date to make room for a label. */
const MAX_SHIFT_DAYS = 3;

/**
 * Positions one row's bars. Short bars are widened to fit their labels, unless that would misstate a date. The
 * row is then drawn to scale, where the narrowest bars can overlap: draw the higher severity on top.
 */
export function layOutBars(bars: readonly TimelineBar[], metrics: TrackMetrics): BarLayout[] {
  const widenedLayouts = widenBars(bars, metrics);
  if (widenedLayouts.every((layout) => isNearDates(layout, metrics))) return widenedLayouts;
  return bars.map((bar) => layOutToScale(bar, metrics));
}

function layOutToScale(bar: TimelineBar, { trackWidth, characterWidth }: TrackMetrics): BarLayout {
  const left = bar.start * trackWidth;
  const right = bar.end * trackWidth;
  const minimumWidth = characterWidth / 2;
  return {
    bar,
    left: Math.min(left, trackWidth - minimumWidth),
    right: Math.min(Math.max(right, left + minimumWidth), trackWidth),
    isLabelVisible: right - left >= getLabelWidth(bar, characterWidth),
  };
}

/** Includes the padding around the label. */
function getLabelWidth({ period }: TimelineBar, characterWidth: number): number {
  return (period.label.length + 0.75) * characterWidth;
}

/** Widens each bar to the right, pushing its successors, then pushes back what overflows the track. */
function widenBars(bars: readonly TimelineBar[], { trackWidth, characterWidth }: TrackMetrics): BarLayout[] {
  let leftLimit = 0;
  const layouts = bars.map((bar) => {
    const left = Math.max(bar.start * trackWidth, leftLimit);
    const right = Math.max(bar.end * trackWidth, left + getLabelWidth(bar, characterWidth));
    leftLimit = right;
    return { bar, left, right, isLabelVisible: true };
  });

  let rightLimit = trackWidth;
  for (const layout of [...layouts].reverse()) {
    layout.right = Math.min(layout.right, rightLimit);
    layout.left = Math.min(layout.left, layout.right - getLabelWidth(layout.bar, characterWidth));
    rightLimit = layout.left;
  }
  return layouts;
}

function isNearDates({ bar, left, right }: BarBox, { trackWidth, dayCount }: TrackMetrics): boolean {
  const shift = Math.max(Math.abs(left / trackWidth - bar.start), Math.abs(right / trackWidth - bar.end));
  return left >= 0 && shift * dayCount <= MAX_SHIFT_DAYS;
}
