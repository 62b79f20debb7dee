import { formatTimeZone } from '@graftline/clinical';

import { buildEntry, type EventFields } from './audit.fixtures';
import { formatEntryTimes } from './entry-times';

// A timestamp without an offset is local time, so these tests pass in any time zone.
const RECORDED_AT = '2026-12-27T09:10:05';
const ZONE = formatTimeZone(new Date(RECORDED_AT));

const formatTimes = (fields: EventFields) =>
  formatEntryTimes(buildEntry({ recordedAt: RECORDED_AT, ...fields }));

test('an edit that synced within the minute has one time', () => {
  expect(formatTimes({ at: '2026-12-27T09:10:40' })).toBe(`09:10 ${ZONE}`);
});

test('an edit that synced later has both times', () => {
  expect(formatTimes({ at: '2026-12-27T09:41' })).toBe(`09:10 ${ZONE}, synced 09:41 ${ZONE}`);
});

test("the server's date is shown when the phone's clock was two days ahead", () => {
  expect(formatTimes({ at: '2026-12-25T09:10' })).toBe(`09:10 ${ZONE}, synced 25 Dec 2026, 09:10 ${ZONE}`);
});

test('a replayed edit has its first sync time and the time of the replay', () => {
  expect(formatTimes({ firstAppliedAt: '2026-12-27T09:41', at: '2026-12-27T15:00' })).toBe(
    `09:10 ${ZONE}, synced 09:41 ${ZONE}, sent again after a restore 15:00 ${ZONE}`,
  );
});
