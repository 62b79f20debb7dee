import { formatTime } from '@graftline/clinical';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { describeAuditEntry, getAuthorName } from '@/features/audit/describe/describe-audit-entry';
import { FieldChangeLines } from '@/features/records/describe/FieldChangeLines';
import type { PatientChart } from '@/sync/local-records';
import { usePatientChart } from '@/sync/usePatientChart';
import { useSiteDirectory } from '@/sync/useSiteDirectory';
import { Avatar } from '@/ui/Avatar';
import { SyncMark } from '@/ui/feedback/SyncMark';
import { ListRow } from '@/ui/ListRow';
import { SeverityBadge } from '@/ui/SeverityBadge';
import { Text } from '@/ui/Text';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';

import type { RecentEdit } from './recent-edits';
import { findEditHref, findEditResult, getEditHeadline } from './summarize-edit';

export function RecentEditRow({ edit }: { edit: RecentEdit }): ReactNode {
  return edit.patientId === null ? (
    <EditRow edit={edit} chart={null} />
  ) : (
    <PatientEditRow edit={edit} patientId={edit.patientId} />
  );
}

/** Only the rows on screen read their patient's chart. */
function PatientEditRow({ edit, patientId }: { edit: RecentEdit; patientId: string }): ReactNode {
  return <EditRow edit={edit} chart={usePatientChart(patientId).data ?? null} />;
}

function EditRow({ edit, chart }: { edit: RecentEdit; chart: PatientChart | null }): ReactNode {
  const directory = useSiteDirectory();
  const isNarrow = useIsNarrowWindow();
  const description = describeAuditEntry(edit, { directory, chart, omitsStruckText: false });
  const { title, subject } = getEditHeadline(edit, description);
  const result = findEditResult(edit);
  const href = findEditHref(edit);
  const author = getAuthorName(edit, directory);
  const byline = [chart?.patient.subjectId, author, formatTime(edit.recordedAt)].filter(Boolean).join(' · ');
  // An edit without a patient is in no other trail, so its values are shown here.
  const { changes, details } = edit.patientId === null ? description : { changes: [], details: [] };
  const lines = subject === null ? details : [subject, ...details];

  return (
    <ListRow
      leading={!isNarrow && <Avatar name={author} />}
      title={title}
      subtitle={byline}
      badge={result && <SeverityBadge {...result} />}
      onPress={href === null ? undefined : () => router.navigate(href)}
      hasChevron={false}
    >
      {lines.map((line) => (
        <Text key={line} variant="detail">
          {line}
        </Text>
      ))}
      <FieldChangeLines changes={changes} />
      <SyncMark state={edit.syncState} />
    </ListRow>
  );
}
