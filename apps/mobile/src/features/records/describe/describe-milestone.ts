import { type FieldValues } from '@/sync/edits';

const MILESTONES = [
  { field: 'offStudyDate', setTitle: 'Taken off study', clearedTitle: 'Put back on study' },
  { field: 'resolvedDate', setTitle: 'Marked resolved', clearedTitle: 'Event reopened' },
  { field: 'reportedAt', setTitle: 'Marked reported', clearedTitle: 'Report time cleared' },
] as const;

/** Titles an update that records a death, or sets or clears a milestone's date. Null for any other. */
export function describeMilestone(oldValues: FieldValues, newValues: FieldValues): string | null {
  if (newValues.outcome === 'fatal') return 'Death recorded';
  for (const { field, setTitle, clearedTitle } of MILESTONES) {
    if (!oldValues[field] && newValues[field]) return setTitle;
    if (oldValues[field] && newValues[field] === null) return clearedTitle;
  }
  return null;
}
