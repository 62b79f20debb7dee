import { type TimelineBar } from '@graftline/clinical';

import { listTouchTargets } from './touch-targets';

const BAR: TimelineBar = {
  start: 0,
  end: 1,
  period: {
    table: 'toxicities',
    recordId: 'toxicity',
    label: '2',
    title: 'Grade 2',
    severity: 2,
    startDate: '2027-01-01',
    endDate: null,
  },
};

function listTargets(...edges: [number, number][]) {
  const targets = listTouchTargets(edges.map(([left, right]) => ({ bar: BAR, left, right })));
  return targets.map(({ bars, left, right }) => ({ barCount: bars.length, left, right }));
}

test('a wide bar is its own target', () => {
  expect(listTargets([0, 100])).toEqual([{ barCount: 1, left: 0, right: 100 }]);
});

test('a narrow bar gets a target of 44 points', () => {
  expect(listTargets([100, 104])).toEqual([{ barCount: 1, left: 80, right: 124 }]);
});

test('narrow bars within 44 points share a target', () => {
  expect(listTargets([100, 104], [110, 114], [120, 124])).toEqual([{ barCount: 3, left: 90, right: 134 }]);
});

test('a narrow bar between two wide ones takes room from both', () => {
  expect(listTargets([0, 100], [100, 104], [104, 200])).toMatchObject([
    { right: 90 },
    { left: 90, right: 114 },
    { left: 114 },
  ]);
});
