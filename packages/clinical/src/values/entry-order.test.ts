import { findLatestActive, type OrderedEntry, sortLatestFirst } from './entry-order';

function buildEntry(date: string, createdSequence: number | null, status: OrderedEntry['status'] = 'active') {
  return { date, createdSequence, status };
}

const getDate = (entry: { date: string }) => entry.date;

test('the later clinical date is latest, even if it was entered first', () => {
  const entries = [buildEntry('2027-01-09', 1), buildEntry('2027-01-08', 2), buildEntry('2027-01-07', null)];

  expect(findLatestActive(entries, getDate)).toBe(entries[0]);
});

test('on one date, the higher createdSequence is latest', () => {
  const entries = [buildEntry('2027-01-09', 10), buildEntry('2027-01-09', 9)];

  expect(findLatestActive(entries, getDate)).toBe(entries[0]);
});

test('on one date, an unsent entry is later than a sent one', () => {
  const entries = [buildEntry('2027-01-09', null), buildEntry('2027-01-09', 9)];

  expect(findLatestActive(entries, getDate)).toBe(entries[0]);
});

test('of two unsent entries on one date, the second is latest', () => {
  const entries = [buildEntry('2027-01-09', null), buildEntry('2027-01-09', null)];

  expect(findLatestActive(entries, getDate)).toBe(entries[1]);
});

test('a struck entry is never latest', () => {
  expect(findLatestActive([buildEntry('2027-01-09', 1, 'struck')], getDate)).toBeNull();
});

test('sorting keeps struck entries', () => {
  const older = buildEntry('2027-01-08', 1);
  const struck = buildEntry('2027-01-09', 2, 'struck');

  expect(sortLatestFirst([older, struck], getDate)).toEqual([struck, older]);
});
