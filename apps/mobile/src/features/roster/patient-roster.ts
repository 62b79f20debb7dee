import { getAttentionRank, isActive, needsAttention } from '@graftline/clinical';

import type { PatientListEntry } from '@/sync/local-records';

import { toSearchText } from './search-text';

/** In display order. */
export const SECTIONS = ['needsAttention', 'onStudy', 'offStudy', 'struck'] as const;
export type Section = (typeof SECTIONS)[number];

/** A patient with what search and grouping need, computed once per change instead of once per keystroke. */
export interface RosterPatient {
  entry: PatientListEntry;
  section: Section;
  attentionRank: number;
  subjectIdText: string;
  /** The subject ID followed by the initials. */
  searchText: string;
  sortKey: string;
}

const PADDED_NUMBER_LENGTH = 12;

/** Each save rebuilds the roster, and the engine replaces the entry of only the changed patient. */
const patientsByEntry = new WeakMap<PatientListEntry, RosterPatient>();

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
    attentionRank: getAttentionRank(entry.summary),
    subjectIdText,
    searchText: subjectIdText + toSearchText(initials),
    // Padding sorts S-9 before S-10.
    sortKey: subjectId.toUpperCase().replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, '0')),
  };
}

function getRosterPatient(entry: PatientListEntry): RosterPatient {
  const patient = patientsByEntry.get(entry) ?? toRosterPatient(entry);
  patientsByEntry.set(entry, patient);
  return patient;
}

function compareBySubjectId(left: RosterPatient, right: RosterPatient): number {
  if (left.sortKey === right.sortKey) return 0;
  return left.sortKey < right.sortKey ? -1 : 1;
}

/** Orders the patients who need attention worst first, and everyone else by subject ID. */
export function buildRoster(entries: readonly PatientListEntry[]): RosterPatient[] {
  const patients = entries.map(getRosterPatient).sort(compareBySubjectId);
  const urgentPatients = patients
    .filter(({ section }) => section === 'needsAttention')
    .sort((left, right) => right.attentionRank - left.attentionRank);
  return [...urgentPatients, ...patients.filter(({ section }) => section !== 'needsAttention')];
}
