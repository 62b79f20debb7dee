import { formatList } from '@graftline/clinical';

import type { AuditDescription, AuditEntry } from '@/features/audit/audit-entry';
import type { SiteDirectory } from '@/sync/local-records';
import { getMemberName } from '@/sync/member-name';

/** Adds the outcome and the other author to the `description` of an `entry` that was in conflict. */
export function addConflict(
  description: AuditDescription,
  entry: AuditEntry,
  { members }: SiteDirectory,
): AuditDescription {
  if (entry.otherUserId === null) return description;
  const { title, changes } = description;
  const otherAuthor = getMemberName(members, entry.otherUserId);

  if (!entry.isApplied) {
    // The event of a replayed edit does not say whether an update or a strike superseded it.
    const cause = entry.firstAppliedAt === null ? 'already struck' : 'since changed or struck';
    const conflictText = `${otherAuthor} had ${cause} this record.`;
    return { ...description, title: `${title} (not applied)`, conflictText };
  }
  if (entry.entityType === 'scoreEntries' || entry.entityType === 'comments') {
    const conflictText = `${otherAuthor} had already struck the adverse event.`;
    return { ...description, title: `${title} (kept as struck)`, conflictText };
  }
  const otherValues = formatList(changes.map((change) => `“${change.oldText}”`)) || 'another value';
  return {
    ...description,
    title: entry.action === 'confirm' ? title : `${title} on two phones`,
    conflictText: `${otherAuthor} had entered ${otherValues} on another phone.`,
  };
}
