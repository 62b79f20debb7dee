import {
  CHRONIC_SEVERITY_LABELS,
  formatAcuteGradeLabel,
  formatCount,
  formatGrade,
  getChronicSeverityLevel,
} from '@graftline/clinical';

import type { AuditDescription } from '@/features/audit/audit-entry';
import { getAuditHref, getRecordHref } from '@/features/records/record-routes';
import { type Severity } from '@/ui/theme/severity';

import type { RecentEdit } from './recent-edits';

interface EditHeadline {
  title: string;
  /** Null if the title has it. */
  subject: string | null;
}

/** Shortens `description` to a title such as `Sepsis added` or `Tacrolimus 1 mg → 0.5 mg`. */
export function getEditHeadline(edit: RecentEdit, description: AuditDescription): EditHeadline {
  if (edit.entityType === 'signatures' && edit.mergedEntries.length > 0) {
    return { title: `${formatCount(edit.mergedEntries.length + 1, 'adverse event')} signed`, subject: null };
  }
  const { title, subject, conflictText } = description;
  const actionText = subject === null || conflictText !== null ? null : findActionText(edit, description);
  return actionText === null ? { title, subject } : { title: `${subject} ${actionText}`, subject: null };
}

function findActionText(
  { entityType, action }: RecentEdit,
  { changes: [change] }: AuditDescription,
): string | null {
  if (entityType === 'toxicities' && action === 'strike') return 'struck';
  if (action !== 'create') return null;
  switch (entityType) {
    case 'toxicities':
      return 'added';
    case 'scoreEntries':
      return 'graded';
    case 'signatures':
      return 'signed';
    case 'drugCourses':
      return change ? `${change.oldText} → ${change.newText}` : null;
    default:
      return null;
  }
}

/** The grade or severity that the edit recorded. */
export function findEditResult(edit: RecentEdit): { label: string; severity: Severity } | null {
  const { grade, overallGrade, severity } = (edit.mergedEntries[0] ?? edit).newValues;
  if (grade !== undefined) return { label: formatGrade(grade), severity: grade };
  if (overallGrade !== undefined)
    return { label: formatAcuteGradeLabel(overallGrade), severity: overallGrade };
  if (severity !== undefined) {
    return { label: CHRONIC_SEVERITY_LABELS[severity], severity: getChronicSeverityLevel(severity) };
  }
  return null;
}

/** Returns null for an edit of the team, the site or its codes, which have no record screen. */
export function findEditHref({
  entityType,
  entityId,
  parentId,
  patientId,
  mergedEntries,
}: RecentEdit): string | null {
  switch (entityType) {
    case 'sites':
    case 'members':
    case 'invitations':
    case 'unlockCodes':
      return null;
    case 'studies':
      return `/settings/studies/${entityId}`;
    case 'signatures':
      if (patientId === null) return null;
      if (mergedEntries.length > 0) return getAuditHref(patientId);
      return getRecordHref({ table: 'toxicities', patientId, recordId: entityId, parentId });
    default:
      return patientId && getRecordHref({ table: entityType, patientId, recordId: entityId, parentId });
  }
}
