import {
  type AuditContext,
  type AuditDescription,
  type AuditEntry,
  buildDescription,
} from '@/features/audit/audit-entry';
import { findTermOrDrug } from '@/features/records/find-record';
import type { SiteDirectory } from '@/sync/local-records';
import { getMemberName } from '@/sync/member-name';

import { addConflict } from './add-conflict';
import { describeRecordEntry } from './describe-record-entry';
import {
  describeInvitationEntry,
  describeMemberEntry,
  describeSiteEntry,
  describeStudyEntry,
  describeUnlockCodeEntry,
} from './describe-site-entries';

export function describeAuditEntry(entry: AuditEntry, context: AuditContext): AuditDescription {
  const { chart, directory } = context;
  const subject = findTermOrDrug(chart, directory, entry.parentId ?? entry.entityId);

  switch (entry.entityType) {
    case 'sites':
      return describeSiteEntry(entry);
    case 'studies':
      return describeStudyEntry(entry, directory);
    case 'members':
      return describeMemberEntry(entry, directory);
    case 'invitations':
      return describeInvitationEntry(entry);
    case 'unlockCodes':
      return describeUnlockCodeEntry(entry);
    case 'signatures':
      return buildDescription('Reviewed and signed', {
        subject,
        details: [`Meaning: ${entry.newValues.meaning}`],
      });
    default:
      return addConflict(
        { ...describeRecordEntry(entry.entityType, entry, context), subject },
        entry,
        directory,
      );
  }
}

/** A signature keeps the name that it was made under. Only a database restore has no user. */
export function getAuthorName({ userId, newValues }: AuditEntry, { members }: SiteDirectory): string {
  return newValues.signerName ?? (userId === null ? 'Server' : getMemberName(members, userId));
}
