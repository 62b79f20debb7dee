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
  const { trackWidth, characterWidth } = metrics;
  const boxes = bars.map((bar) => ({ bar, left: bar.start * trackWidth, right: bar.end * trackWidth }));

  const widenedBoxes = widenBoxes(boxes, metrics);
  if (widenedBoxes.every((box) => isNearDates(box, metrics))) {
    return widenedBoxes.map((box) => ({ ...box, isLabelVisible: true }));
  }

  const minimumWidth = characterWidth / 2;
  return boxes.map(({ bar, left, right }) => ({
    bar,
    left: Math.min(left, trackWidth - minimumWidth),
    right: Math.min(Math.max(right, left + minimumWidth), trackWidth),
    isLabelVisible: right - left >= getLabelWidth(bar, characterWidth),
  }));
}

/** Includes the padding around the label. */
function getLabelWidth({ period }: TimelineBar, characterWidth: number): number {
  return (period.label.length + 0.75) * characterWidth;
}

/** Widens each box to the right, pushing its successors, then pushes back what overflows the track. */
function widenBoxes(boxes: readonly BarBox[], { trackWidth, characterWidth }: TrackMetrics): BarBox[] {
  const widenedBoxes = boxes.map((box) => ({ ...box }));

  let leftLimit = 0;
  for (const box of widenedBoxes) {
    box.left = Math.max(box.left, leftLimit);
    box.right = Math.max(box.right, box.left + getLabelWidth(box.bar, characterWidth));
    leftLimit = box.right;
  }

  let rightLimit = trackWidth;
  for (const box of [...widenedBoxes].reverse()) {
    box.right = Math.min(box.right, rightLimit);
    box.left = Math.min(box.left, box.right - getLabelWidth(box.bar, characterWidth));
    rightLimit = box.left;
  }
  return widenedBoxes;
}

function isNearDates({ bar, left, right }: BarBox, { trackWidth, dayCount }: TrackMetrics): boolean {
  const shift = Math.max(Math.abs(left / trackWidth - bar.start), Math.abs(right / trackWidth - bar.end));
  return left >= 0 && shift * dayCount <= MAX_SHIFT_DAYS;
}
