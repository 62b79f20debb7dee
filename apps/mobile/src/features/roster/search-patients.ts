import type { RosterPatient } from './patient-roster';
import { toSearchText } from './search-text';

export interface PatientSearch {
  query: string;
  /** The blind index of `query`; null on a locked phone. */
  mrnIndex: string | null;
  /** Null searches every study. */
  studyId: string | null;
}

/** Keeps the patients whose MRN is the query, or whose subject ID and initials contain each of its words. */
export function searchPatients(
  roster: readonly RosterPatient[],
  { query, mrnIndex, studyId }: PatientSearch,
): RosterPatient[] {
  const candidates = roster.filter(({ entry }) => studyId === null || entry.patient.studyId === studyId);
  const words = query.split(/\s+/).map(toSearchText);
  const queryText = words.join('');
  // A complete subject ID matches only at the start of another, so that 1017 does not also find 001017.
  const isCompleteSubjectId = candidates.some(({ subjectIdText }) => subjectIdText === queryText);

  const matchesText = (searchText: string): boolean =>
    isCompleteSubjectId ? searchText.startsWith(queryText) : words.every((word) => searchText.includes(word));

  return candidates.filter(
    ({ entry, searchText }) =>
      matchesText(searchText) || (mrnIndex !== null && entry.patient.mrnIndex === mrnIndex),
  );
}
