/** Describes the entries that belong to no patient. */
import { ACUTE_CRITERIA_LABELS } from '@graftline/clinical';

import {
  type AuditDescription,
  type AuditEntry,
  type AuditValues,
  buildDescription,
  formatNewValue,
} from '@/features/audit/audit-entry';
import type { FieldChange } from '@/features/records/describe/describe-field';
import { ROLE_LABELS } from '@/features/team/roles';
import type { SiteDirectory } from '@/sync/local-records';
import { getMemberName } from '@/sync/member-name';

/** The only update of a site is the new `historyId` after a restore. */
export function describeSiteEntry({ action, newValues }: AuditEntry): AuditDescription {
  return action === 'create'
    ? buildDescription('Site created', { subject: newValues.name ?? null })
    : buildDescription('Database restored from a backup');
}

export function describeStudyEntry(entry: AuditEntry, { studies }: SiteDirectory): AuditDescription {
  const { name = null, ...settings } = entry.newValues;
  if (entry.action === 'create') {
    return buildDescription('Study added', { subject: name, details: listSettings(settings) });
  }
  return describeSettingChange(entry, studies.find(({ id }) => id === entry.entityId)?.name ?? null);
}

export function describeMemberEntry(entry: AuditEntry, { members }: SiteDirectory): AuditDescription {
  const { displayName = getMemberName(members, entry.entityId), role, isActive } = entry.newValues;
  if (entry.action === 'create') {
    return buildDescription('Member joined', { subject: displayName, details: listSettings({ role }) });
  }
  if (isActive === undefined) return describeSettingChange(entry, displayName);
  return buildDescription(isActive ? 'Member reactivated' : 'Member deactivated', { subject: displayName });
}

export function describeInvitationEntry({ newValues }: AuditEntry): AuditDescription {
  const { resent, revoked, accepted } = newValues;
  const { email = null, role } = resent ?? revoked ?? accepted ?? newValues;
  const parts = { subject: email, details: listSettings({ role }) };
  if (accepted) return buildDescription('Invitation accepted', parts);
  if (revoked) return buildDescription('Invitation revoked', parts);
  return buildDescription(resent ? 'Invitation sent again' : 'Invitation sent', parts);
}

export function describeUnlockCodeEntry({ newValues }: AuditEntry): AuditDescription {
  const { revoked, redeemed } = newValues;
  const { kind } = revoked ?? redeemed ?? newValues;
  const codeName = kind === 'recovery' ? 'Recovery code' : 'Pairing code';
  if (redeemed) return buildDescription(`${codeName} used to unlock a phone`);
  return buildDescription(`${codeName} ${revoked ? 'revoked' : 'created'}`);
}

/** The server writes one event for each changed setting. */
function describeSettingChange(
  { oldValues, newValues }: AuditEntry,
  subject: string | null,
): AuditDescription {
  const changes = listSettingChanges(oldValues, newValues);
  return buildDescription(`${changes[0]?.label ?? 'Setting'} changed`, { subject, changes });
}

function listSettings(values: AuditValues): string[] {
  return listSettingChanges({}, values).map(formatNewValue);
}

function listSettingChanges(oldValues: AuditValues, newValues: AuditValues): FieldChange[] {
  const oldTexts = formatSettings(oldValues);
  return Object.entries(formatSettings(newValues))
    .map(([label, newText]) => ({
      label,
      oldText: oldTexts[label] ?? 'Not set',
      newText: newText ?? 'Not set',
    }))
    .filter(({ oldText, newText }) => oldText !== newText);
}

function formatSettings(values: AuditValues): Record<string, string | null | undefined> {
  return {
    'Study name': values.name,
    'Protocol number': values.protocolNo,
    'Acute GVHD criteria': values.acuteCriteria && ACUTE_CRITERIA_LABELS[values.acuteCriteria],
    'CTCAE version': values.ctcaeVersion,
    Name: values.displayName,
    Role: values.role && ROLE_LABELS[values.role],
  };
}
