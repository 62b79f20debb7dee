import { type FieldValues } from '@/sync/edits';

const MILESTONES = [
  { field: 'offStudyDate', setTitle: 'Taken off study', clearedTitle: 'Put back on study' },
  { field: 'resolvedDate', setTitle: 'Marked resolved', clearedTitle: 'Event reopened' },
  { field: 'reportedAt', setTitle: 'Marked reported', clearedTitle: 'Report time cleared' },
] as const;

/** Titles an update that sets or clears a milestone's date, in the words of its button. Null for any other. */
export function describeMilestone(oldValues: FieldValues, newValues: FieldValues): string | null {
  for (const { field, setTitle, clearedTitle } of MILESTONES) {
    if (!oldValues[field] && newValues[field]) return setTitle;
    if (oldValues[field] && newValues[field] === null) return clearedTitle;
  }
  return null;
}
