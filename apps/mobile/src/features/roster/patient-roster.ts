import { compareWorstFirst, isActive, needsAttention } from '@graftline/clinical';

import type { PatientListEntry } from '@/sync/local-records';

import { toSearchText } from './search-text';

/** In display order. */
export const SECTIONS = ['needsAttention', 'onStudy', 'offStudy', 'struck'] as const;
export type Section = (typeof SECTIONS)[number];

/** A patient with what search and grouping need, computed once per change instead of once per keystroke. */
export interface RosterPatient {
  entry: PatientListEntry;
  section: Section;
  subjectIdText: string;
  /** The subject ID followed by the initials. */
  searchText: string;
  sortKey: string;
}

const PADDED_NUMBER_LENGTH = 12;

function getSection({ patient, summary }: PatientListEntry): Section {
  if (!isActive(patient)) return 'struck';
  if (patient.offStudyDate !== null) return 'offStudy';
  return needsAttention(summary) ? 'needsAttention' : 'onStudy';
}

function toRosterPatient(entry: PatientListEntry): RosterPatient {
  const { subjectId, initials } = entry.patient;
  const subjectIdText = toSearchText(subjectId);
  return {
    entry,
    section: getSection(entry),
    subjectIdText,
    searchText: subjectIdText + toSearchText(initials),
    // Padding sorts S-9 before S-10.
    sortKey: subjectId.toUpperCase().replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, '0')),
  };
}

function compareBySubjectId(left: RosterPatient, right: RosterPatient): number {
  if (left.sortKey === right.sortKey) return 0;
  return left.sortKey < right.sortKey ? -1 : 1;
}

/** Orders the patients who need attention worst first, and everyone else by subject ID. */
export function buildRoster(entries: readonly PatientListEntry[]): RosterPatient[] {
  const patients = entries.map(toRosterPatient).sort(compareBySubjectId);
  const urgentPatients = patients
    .filter(({ section }) => section === 'needsAttention')
    .sort((left, right) => compareWorstFirst(left.entry.summary, right.entry.summary));
  return [...urgentPatients, ...patients.filter(({ section }) => section !== 'needsAttention')];
}
