import { type DoseEntry, listCourses } from './courses';
import { buildDoseEntry } from './dose-entry.fixtures';

const TODAY = '2027-01-09';

function buildCourse(...entries: DoseEntry[]) {
  return listCourses(entries, TODAY)[0]!;
}

function listStates(...entries: DoseEntry[]) {
  return buildCourse(...entries).periods.map(({ entry, state }) => [entry.dose, state]);
}

describe('grouping', () => {
  test('entries are grouped by courseId, not by drug name', () => {
    const entries = [
      buildDoseEntry(2, '2027-01-01'),
      buildDoseEntry(3, '2027-01-02', { courseId: 'course-2' }),
      buildDoseEntry(1, '2027-01-03'),
    ];

    const doses = listCourses(entries, TODAY).map((course) => course.activeEntries.map(({ dose }) => dose));

    expect(doses).toEqual([[2, 1], [3]]);
  });

  test('a course starts with its first active entry', () => {
    const course = buildCourse(
      buildDoseEntry(2, '2027-01-01', { status: 'struck' }),
      buildDoseEntry(1, '2027-01-03'),
    );

    expect(course.startDate).toBe('2027-01-03');
  });

  test('a course with no active entry is struck', () => {
    expect(buildCourse(buildDoseEntry(2, '2027-01-01', { status: 'struck' })).state).toBe('struck');
  });

  test('a struck course shows the entry that was struck last', () => {
    const course = buildCourse(
      buildDoseEntry(2, '2027-01-01', { status: 'struck', sequence: 9 }),
      buildDoseEntry(15, '2027-01-03', { status: 'struck' }),
    );

    expect(course.displayEntry.dose).toBe(2);
  });

  test('a course that starts tomorrow is planned, and shows its first dose', () => {
    const course = buildCourse(buildDoseEntry(2, '2027-01-10'), buildDoseEntry(1, '2027-01-20'));

    expect(course).toMatchObject({ state: 'planned', displayEntry: { dose: 2 } });
  });
});

describe('current dose', () => {
  test('a dose that starts today is current', () => {
    expect(listStates(buildDoseEntry(2, '2027-01-01'), buildDoseEntry(1.5, TODAY))).toEqual([
      [2, 'past'],
      [1.5, 'current'],
    ]);
  });

  test('a dose stays current on the day before a planned change', () => {
    expect(listStates(buildDoseEntry(2, '2027-01-01'), buildDoseEntry(1.5, '2027-01-10'))).toEqual([
      [2, 'current'],
      [1.5, 'planned'],
    ]);
  });

  test('a backdated entry does not replace the current dose', () => {
    const course = buildCourse(
      buildDoseEntry(1, '2027-01-05'),
      buildDoseEntry(2, '2027-01-01', { createdSequence: 9 }),
    );

    expect(course.displayEntry.dose).toBe(1);
  });

  test('of two doses from one day, the last to reach the server is current', () => {
    const states = listStates(
      buildDoseEntry(1, TODAY, { createdSequence: 8 }),
      buildDoseEntry(1.5, TODAY, { createdSequence: 7 }),
    );

    expect(states).toEqual([
      [1.5, 'replaced'],
      [1, 'current'],
    ]);
  });

  test('striking the latest entry makes the previous dose current', () => {
    const states = listStates(
      buildDoseEntry(2, '2027-01-01'),
      buildDoseEntry(15, '2027-01-05', { status: 'struck' }),
    );

    expect(states).toEqual([
      [2, 'current'],
      [15, 'struck'],
    ]);
  });

  test('an entry ends the day before the next active one starts', () => {
    const course = buildCourse(
      buildDoseEntry(2, '2026-12-05'),
      buildDoseEntry(15, '2026-12-20', { status: 'struck' }),
      buildDoseEntry(1.5, '2027-01-01'),
    );

    expect(course.periods[0]?.endDate).toBe('2026-12-31');
  });
});

describe('stop date', () => {
  test.each([
    ['2027-01-08', 'past'],
    [TODAY, 'past'],
    ['2027-01-10', 'current'],
  ])('a course with stop date %s is %s', (stopDate, expectedState) => {
    expect(buildCourse(buildDoseEntry(2, '2027-01-01', { stopDate })).state).toBe(expectedState);
  });

  test('striking the entry that holds the stop date does not clear it', () => {
    const course = buildCourse(
      buildDoseEntry(2, '2027-01-01'),
      buildDoseEntry(1, '2027-01-03', { stopDate: '2027-01-05', status: 'struck' }),
    );

    expect(course).toMatchObject({ state: 'past', stopDate: '2027-01-05' });
  });

  test('a late dose change does not clear the stop date', () => {
    const course = buildCourse(
      buildDoseEntry(2, '2027-01-01', { stopDate: '2027-01-05' }),
      buildDoseEntry(1, '2027-01-03', { sequence: null, createdSequence: null }),
    );

    expect(course.periods[1]).toMatchObject({ state: 'past', endDate: '2027-01-05' });
  });

  test('the stop date of an active entry outranks that of a struck one', () => {
    const course = buildCourse(
      buildDoseEntry(2, '2027-01-01', { stopDate: '2027-01-07' }),
      buildDoseEntry(1, '2027-01-03', { stopDate: '2027-01-05', status: 'struck', sequence: 9 }),
    );

    expect(course.stopDate).toBe('2027-01-07');
  });

  test('the last written copy of the stop date holds', () => {
    const course = buildCourse(
      buildDoseEntry(2, '2027-01-01', { stopDate: '2027-01-07' }),
      buildDoseEntry(1, '2027-01-03', { stopDate: '2027-01-05', sequence: 9 }),
    );

    expect(course.stopDate).toBe('2027-01-05');
  });

  test('a dose that starts after the stop date is cancelled, and is not shown as the last dose', () => {
    const course = buildCourse(
      buildDoseEntry(2, '2027-01-01', { stopDate: '2027-01-05' }),
      buildDoseEntry(1, '2027-01-08'),
    );

    expect(course).toMatchObject({
      displayEntry: { dose: 2 },
      periods: [{ state: 'past', endDate: '2027-01-05' }, { state: 'cancelled' }],
    });
  });
});
