import { buildEntry, DIRECTORY } from '@/features/audit/audit.fixtures';
import type { AuditEvent } from '@/features/audit/fetch-audit-events';

import { describeAuditEntry, getAuthorName } from './describe-audit-entry';

const CONTEXT = { chart: null, directory: DIRECTORY, omitsStruckText: false };
const INVITATION = { email: 'monitor@example.org', role: 'monitor' };

function describeCreate(entityType: AuditEvent['entityType'], newValue: object) {
  return describeAuditEntry(buildEntry({ entityType, action: 'create', newValue }), CONTEXT);
}

function describeUpdate(
  entityType: AuditEvent['entityType'],
  field: string,
  oldValue: unknown,
  newValue: unknown,
) {
  const entityId = entityType === 'studies' ? 'study' : 'coordinator';
  return describeAuditEntry(buildEntry({ entityType, entityId, field, oldValue, newValue }), CONTEXT);
}

test('a new site has its name', () => {
  expect(describeCreate('sites', { name: 'Ward 5' })).toMatchObject({
    title: 'Site created',
    subject: 'Ward 5',
  });
});

test('a restore shows no history id', () => {
  expect(describeUpdate('sites', 'historyId', 'old id', 'new id')).toMatchObject({
    title: 'Database restored from a backup',
    changes: [],
    details: [],
  });
});

test('the author of a restore is the server', () => {
  expect(getAuthorName(buildEntry({ entityType: 'sites', userId: null }), DIRECTORY)).toBe('Server');
});

test('a new study lists the settings that it has', () => {
  const study = { name: 'GVH-2604', protocolNo: null, acuteCriteria: 'magic', ctcaeVersion: '5.0' };

  expect(describeCreate('studies', study)).toMatchObject({
    title: 'Study added',
    subject: 'GVH-2604',
    details: ['Acute GVHD criteria: MAGIC', 'CTCAE version: 5.0'],
  });
});

test.each([
  ['studies', 'name', 'BMT', 'BMT-2701', 'Study name', 'BMT', 'BMT-2701'],
  ['studies', 'protocolNo', '26-0418', null, 'Protocol number', '26-0418', 'Not set'],
  [
    'studies',
    'acuteCriteria',
    'seattle',
    'magic',
    'Acute GVHD criteria',
    'Seattle (modified Glucksberg)',
    'MAGIC',
  ],
  ['members', 'role', 'monitor', 'coordinator', 'Role', 'Monitor', 'Coordinator'],
  ['members', 'displayName', 'Nurse', 'Coordinator', 'Name', 'Nurse', 'Coordinator'],
] as const)(
  'an update of %s.%s has both values',
  (entityType, field, oldValue, newValue, label, oldText, newText) => {
    expect(describeUpdate(entityType, field, oldValue, newValue)).toMatchObject({
      title: `${label} changed`,
      changes: [{ label, oldText, newText }],
    });
  },
);

test('a new member has a name and a role', () => {
  expect(
    describeCreate('members', { displayName: 'Study Nurse', role: 'admin', isActive: true }),
  ).toMatchObject({
    title: 'Member joined',
    subject: 'Study Nurse',
    details: ['Role: Admin'],
  });
});

test.each([
  [false, 'Member deactivated'],
  [true, 'Member reactivated'],
])('isActive %s is "%s"', (isActive, title) => {
  expect(describeUpdate('members', 'isActive', !isActive, isActive)).toMatchObject({
    title,
    subject: 'Coordinator',
  });
});

test('a new invitation has its address and role', () => {
  expect(describeCreate('invitations', INVITATION)).toMatchObject({
    title: 'Invitation sent',
    subject: INVITATION.email,
    details: ['Role: Monitor'],
  });
});

test.each([
  ['resent', 'Invitation sent again'],
  ['revoked', 'Invitation revoked'],
  ['accepted', 'Invitation accepted'],
])('an invitation that is %s is "%s"', (field, title) => {
  expect(describeUpdate('invitations', field, null, INVITATION)).toMatchObject({
    title,
    subject: INVITATION.email,
  });
});

test('a new unlock code has its kind', () => {
  expect(describeCreate('unlockCodes', { kind: 'pairing' }).title).toBe('Pairing code created');
});

test.each([
  ['revoked', 'Recovery code revoked'],
  ['redeemed', 'Recovery code used to unlock a phone'],
])('a recovery code that is %s is "%s"', (field, title) => {
  expect(describeUpdate('unlockCodes', field, null, { kind: 'recovery' }).title).toBe(title);
});
