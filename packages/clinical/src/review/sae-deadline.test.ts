import { formatSaeCountdown, getSaeDeadline } from './sae-deadline';

const SAE = {
  status: 'active',
  serious: true,
  awareAt: '2027-01-08T15:30:00Z',
  reportedAt: null,
  createdAt: '2027-01-09T08:00:00Z',
} as const;

test('the report is due 24 hours after the site became aware', () => {
  expect(getSaeDeadline(SAE)).toBe('2027-01-09T15:30:00.000Z');
});

test('without an awareness time the report is due 24 hours after the entry', () => {
  expect(getSaeDeadline({ ...SAE, awareAt: null })).toBe('2027-01-10T08:00:00.000Z');
});

test.each([{ serious: false }, { status: 'struck' }, { reportedAt: '2027-01-09T09:00:00Z' }] as const)(
  'no report is due for %j',
  (fields) => {
    expect(getSaeDeadline({ ...SAE, ...fields })).toBeNull();
  },
);

test.each([
  ['2027-01-09T05:01:00Z', 'due in 6 h'],
  ['2027-01-09T11:00:00Z', 'due in 1 h'],
  ['2027-01-09T11:00:01Z', 'due in 59 min'],
  ['2027-01-09T12:00:00Z', 'due now'],
  ['2027-01-09T12:01:00Z', 'overdue by 1 min'],
  ['2027-01-11T11:00:00Z', 'overdue by 47 h'],
  ['2027-01-12T13:00:00Z', 'overdue by 3 d'],
])('at %s a deadline of noon on 9 January is "%s"', (now, expected) => {
  expect(formatSaeCountdown('2027-01-09T12:00:00Z', new Date(now))).toBe(expected);
});
