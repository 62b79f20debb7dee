import { layOutBars } from './bar-layout';
import { type TimelinePeriod } from './series';

const PERIOD: TimelinePeriod = {
  table: 'toxicities',
  recordId: 'toxicity-1',
  label: '2',
  title: 'Grade 2',
  severity: 2,
  startDate: '2027-01-01',
  endDate: null,
};

/** On this track a one-character label needs a width of 14. */
function layOutDays(dayCount: number, ...spans: [number, number][]) {
  const bars = spans.map(([start, end]) => ({
    period: PERIOD,
    start: start / dayCount,
    end: end / dayCount,
  }));
  return layOutBars(bars, { trackWidth: 256, characterWidth: 8, dayCount });
}

test('a bar that fits its label is drawn to scale', () => {
  expect(layOutDays(32, [4, 8])).toMatchObject([{ left: 32, right: 64, isLabelVisible: true }]);
});

test('a one-day bar takes room for its label from the next bar', () => {
  expect(layOutDays(32, [0, 1], [1, 8])).toMatchObject([
    { left: 0, right: 14 },
    { left: 14, right: 64 },
  ]);
});

test('a one-day bar at the end of the axis takes room from the previous bar', () => {
  expect(layOutDays(32, [0, 31], [31, 32])).toMatchObject([
    { left: 0, right: 242 },
    { left: 242, right: 256 },
  ]);
});

test('a one-day bar on a long axis stays visible, without a label that would cover weeks', () => {
  expect(layOutDays(512, [511, 512])).toMatchObject([{ left: 252, right: 256, isLabelVisible: false }]);
});
