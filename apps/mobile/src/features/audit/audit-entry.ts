import type { Role } from '@/api/api-types';
import type { FieldChange } from '@/features/records/describe/describe-field';
import type { FieldValues } from '@/sync/edits';
import type { Member, PatientChart, Signature, SiteDirectory, Study, SyncState } from '@/sync/local-records';

import type { AuditEvent } from './fetch-audit-events';

/** What identifies an invitation or an unlock code. The trail never holds the code itself. */
interface CodeValues {
  email?: string;
  role?: Role;
  kind?: 'pairing' | 'recovery';
}

/** Any of the fields that an audit event of any entity type can hold. */
export type AuditValues = FieldValues &
  CodeValues &
  Partial<
    Pick<Study, 'name' | 'protocolNo' | 'acuteCriteria' | 'ctcaeVersion'> &
      Pick<Member, 'displayName' | 'isActive'> &
      Pick<Signature, 'signerName' | 'meaning'> &
      Record<'resent' | 'revoked' | 'accepted' | 'redeemed', CodeValues>
  >;

type EventFields = Pick<
  AuditEvent,
  | 'id'
  | 'entityType'
  | 'entityId'
  | 'parentId'
  | 'patientId'
  | 'reason'
  | 'userId'
  | 'otherUserId'
  | 'isApplied'
  | 'firstAppliedAt'
>;

/** One edit as its author made it: the audit events that it caused, or its outbox item until it has synced. */
export interface AuditEntry extends EventFields {
  /** A comment and a signature are creates. */
  action: 'create' | 'update' | 'strike' | 'confirm';
  oldValues: AuditValues;
  newValues: AuditValues;
  /** The phone's time, or the server's for a change that is made online. */
  recordedAt: string;
  /** The server's time; null for an outbox item. */
  syncedAt: string | null;
  syncState: SyncState;
  /** The entity type of each change that the server derived from the edit. */
  cascadeTypes: AuditEvent['entityType'][];
}

export interface AuditContext {
  directory: SiteDirectory;
  /** The chart of the entry's patient; null if the entry has none or the phone lacks it. */
  chart: PatientChart | null;
  /** True for a PDF or CSV file, which must omit the text of struck comments and notes. */
  omitsStruckText: boolean;
}

/** What an entry changed, in the user's words. */
export interface AuditDescription {
  title: string;
  /** The name of what was changed: a term, drug, study, member or invited address. */
  subject: string | null;
  /** The record that a strike crossed out. */
  struckText: string | null;
  changes: FieldChange[];
  /** Lines without an old value, such as the fields of a new record. */
  details: string[];
  /** Names the other author of a conflict and what they had done. */
  conflictText: string | null;
}

export function buildDescription(title: string, parts: Partial<AuditDescription> = {}): AuditDescription {
  return { title, subject: null, struckText: null, changes: [], details: [], conflictText: null, ...parts };
}

/** `Attribution: Possible` */
export function formatNewValue({ label, newText }: FieldChange): string {
  return `${label}: ${newText}`;
}
