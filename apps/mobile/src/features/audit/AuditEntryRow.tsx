import type { ReactNode } from 'react';

import { ACTION_ICONS } from '@/features/records/describe/action-icons';
import { FieldChangeLines } from '@/features/records/describe/FieldChangeLines';
import type { PatientChart } from '@/sync/local-records';
import { useSiteDirectory } from '@/sync/useSiteDirectory';
import { describeSyncState, SyncMark } from '@/ui/feedback/SyncMark';
import { IconCircle } from '@/ui/IconCircle';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import type { IconName } from '@/ui/theme/icons';

import type { AuditEntry } from './audit-entry';
import { describeAuditEntry, getAuthorName } from './describe/describe-audit-entry';
import { formatEntryTimes } from './entry-times';

interface AuditEntryRowProps {
  entry: AuditEntry;
  chart: PatientChart;
  /** False in the trail of one record, whose header names it. */
  showsSubject: boolean;
}

export function AuditEntryRow({ entry, chart, showsSubject }: AuditEntryRowProps): ReactNode {
  const directory = useSiteDirectory();
  const description = describeAuditEntry(entry, { directory, chart, omitsStruckText: false });
  const { title, struckText, changes, details, conflictText } = description;
  const subject = showsSubject ? description.subject : null;
  const lines = entry.reason === null ? details : [...details, `Reason: ${entry.reason}`];
  const byline = `${getAuthorName(entry, directory)} · ${formatEntryTimes(entry)}`;
  const spokenParts = [
    title,
    subject,
    struckText,
    ...changes.map(({ label, oldText, newText }) => `${label} from ${oldText} to ${newText}`),
    ...lines,
    conflictText,
    describeSyncState(entry.syncState),
    byline,
  ];

  return (
    <ListRow
      leading={<IconCircle icon={getEntryIcon(entry)} />}
      title={title}
      subtitle={byline}
      aria-label={spokenParts.filter(Boolean).join(', ')}
    >
      {subject !== null && <Text variant="control">{subject}</Text>}
      {struckText !== null && (
        <Text variant="detail" isStruck>
          {struckText}
        </Text>
      )}
      <FieldChangeLines changes={changes} />
      {lines.map((line) => (
        <Text key={line} variant="detail">
          {line}
        </Text>
      ))}
      {conflictText !== null && (
        <Text variant="detail" color="info">
          {conflictText}
        </Text>
      )}
      <SyncMark state={entry.syncState} />
    </ListRow>
  );
}

function getEntryIcon({ action, entityType, oldValues, otherUserId }: AuditEntry): IconName {
  if (otherUserId !== null) return 'conflict';
  if (entityType === 'signatures') return 'signature';
  return oldValues.dose === undefined ? ACTION_ICONS[action] : 'drug';
}
