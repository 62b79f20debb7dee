import { addCalendarDays } from '../values';
import { listTicks } from './ticks';

function buildAxis(startDate: string, dayCount: number) {
  return { startDate, endDate: addCalendarDays(startDate, dayCount - 1), dayCount, pageCount: 1 };
}

test.each([
  [36, '2026-12-08', ['Day 0', '+7', '+14', '+21', '+28']],
  [20, '2026-12-15', ['−7', 'Day 0', '+7']],
  [730, '2026-12-08', ['Day 0', '+180', '+360', '+540', '+720']],
  [30, null, ['05 Dec', '15 Dec', '25 Dec']],
  [730, null, ['Jan 2027', 'Jul 2027', 'Jan 2028', 'Jul 2028']],
])('%d days with transplant date %s have the ticks %j', (dayCount, transplantDate, expectedLabels) => {
  const ticks = listTicks(buildAxis('2026-12-05', dayCount), transplantDate);

  expect(ticks.map(({ label }) => label)).toEqual(expectedLabels);
});

test('a tick is at the start of its day', () => {
  expect(listTicks(buildAxis('2026-12-05', 30), '2026-12-08')[0]).toEqual({ label: 'Day 0', position: 0.1 });
});

test.each(['2026-12-08', null])(
  'a century has at most six ticks with transplant date %s',
  (transplantDate) => {
    expect(listTicks(buildAxis('1927-01-01', 36_500), transplantDate).length).toBeLessThanOrEqual(6);
  },
);
