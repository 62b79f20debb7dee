import { addCalendarDays, type CalendarDate, isActive, type OrderedEntry, sortOldestFirst } from '../values';
import { type DoseUnit } from './vocabulary';

export interface Dose {
  dose: number;
  unit: DoseUnit;
}

export interface Regimen extends Dose {
  route: string;
  frequency: string;
}

export interface DoseEntry extends Regimen, OrderedEntry {
  courseId: string;
  drug: string;
  startDate: CalendarDate;
  stopDate: CalendarDate | null;
  /** Null until the server has stored the entry. */
  sequence: number | null;
}

export type CourseState = 'current' | 'planned' | 'past' | 'struck';

/** `replaced`: a later entry starts on the same day. `cancelled`: it starts after the course's stop date. */
type DoseState = CourseState | 'replaced' | 'cancelled';

export interface DosePeriod<Entry extends DoseEntry = DoseEntry> {
  entry: Entry;
  state: DoseState;
  /** The last day of the dose. Null if it is open-ended, struck or cancelled. */
  endDate: CalendarDate | null;
}

export interface Course<Entry extends DoseEntry = DoseEntry> {
  courseId: string;
  drug: string;
  state: CourseState;
  startDate: CalendarDate;
  /** The day of the last dose. */
  stopDate: CalendarDate | null;
  /** One for each entry, struck ones included, oldest first. */
  periods: DosePeriod<Entry>[];
  /** Oldest first, planned and cancelled ones included. */
  activeEntries: Entry[];
  /** By `state`: the current dose, the first planned one, the last one given, or the last one struck. */
  displayEntry: Entry;
}

/** Groups one patient's dose entries into courses, in the order of their earliest entries. */
export function listCourses<Entry extends DoseEntry>(
  entries: readonly Entry[],
  today: CalendarDate,
): Course<Entry>[] {
  const entriesByCourseId = new Map<string, [Entry, ...Entry[]]>();
  for (const entry of sortOldestFirst(entries, ({ startDate }) => startDate)) {
    const courseEntries = entriesByCourseId.get(entry.courseId);
    if (courseEntries) courseEntries.push(entry);
    else entriesByCourseId.set(entry.courseId, [entry]);
  }
  return [...entriesByCourseId.values()].map((courseEntries) => buildCourse(courseEntries, today));
}

/** Returns whether the dose applies on some day, past or future. */
export function takesEffect({ state }: DosePeriod): boolean {
  return state !== 'struck' && state !== 'cancelled';
}

function buildCourse<Entry extends DoseEntry>(
  entries: [Entry, ...Entry[]],
  today: CalendarDate,
): Course<Entry> {
  const activeEntries = entries.filter(isActive);
  const firstEntry = activeEntries[0] ?? entries[0];
  const stopDate = findStopDate(activeEntries) ?? findStopDate(entries);
  const nextEntries = new Map(activeEntries.map((entry, index) => [entry, activeEntries[index + 1]]));
  const periods = entries.map((entry) => buildPeriod(entry, nextEntries.get(entry), stopDate, today));

  const listEntries = (state: DoseState): Entry[] =>
    periods.filter((period) => period.state === state).map(({ entry }) => entry);
  const { courseId, drug, startDate } = firstEntry;
  const course = { courseId, drug, startDate, stopDate, periods, activeEntries };

  const [currentEntry] = listEntries('current');
  if (currentEntry) return { ...course, state: 'current', displayEntry: currentEntry };
  const [plannedEntry] = listEntries('planned');
  if (plannedEntry) return { ...course, state: 'planned', displayEntry: plannedEntry };
  if (activeEntries.length > 0) {
    return { ...course, state: 'past', displayEntry: listEntries('past').at(-1) ?? firstEntry };
  }
  return { ...course, state: 'struck', displayEntry: findLastWrittenEntry(entries) ?? firstEntry };
}

/** Each entry holds a copy of the stop date. The copies differ if it was corrected after a strike. */
function findStopDate(entries: readonly DoseEntry[]): CalendarDate | null {
  return findLastWrittenEntry(entries.filter(({ stopDate }) => stopDate !== null))?.stopDate ?? null;
}

function findLastWrittenEntry<Entry extends DoseEntry>(entries: readonly Entry[]): Entry | undefined {
  const getSequence = ({ sequence }: Entry): number => sequence ?? Number.MAX_SAFE_INTEGER;
  return [...entries].sort((left, right) => getSequence(left) - getSequence(right)).at(-1);
}

function buildPeriod<Entry extends DoseEntry>(
  entry: Entry,
  nextEntry: Entry | undefined,
  stopDate: CalendarDate | null,
  today: CalendarDate,
): DosePeriod<Entry> {
  const startsAfterStop = ({ startDate }: Entry): boolean => stopDate !== null && startDate > stopDate;
  if (!isActive(entry)) return { entry, state: 'struck', endDate: null };
  if (startsAfterStop(entry)) return { entry, state: 'cancelled', endDate: null };
  if (nextEntry?.startDate === entry.startDate) return { entry, state: 'replaced', endDate: entry.startDate };

  const hasSuccessor = nextEntry !== undefined && !startsAfterStop(nextEntry);
  const endDate = hasSuccessor ? addCalendarDays(nextEntry.startDate, -1) : stopDate;
  if (entry.startDate > today) return { entry, state: 'planned', endDate };

  const hasEnded = hasSuccessor ? nextEntry.startDate <= today : stopDate !== null && stopDate <= today;
  return { entry, state: hasEnded ? 'past' : 'current', endDate };
}
