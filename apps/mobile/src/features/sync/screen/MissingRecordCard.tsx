import { CTCAE_VERSION, getDisplayTerm } from '@graftline/clinical';
import type { ReactNode } from 'react';

import { RECORD_NAMES } from '@/features/records/describe/describe-action';
import { describeRecord } from '@/features/records/describe/describe-record';
import { formatPatientLabel } from '@/features/records/patient-label';
import type { MissingRecord } from '@/sync/local-copy/missing-records';
import { useMemberName } from '@/sync/useMemberName';
import { useSiteDirectory } from '@/sync/useSiteDirectory';
import { IconCircle } from '@/ui/IconCircle';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

export function MissingRecordCard({ missingRecord }: { missingRecord: MissingRecord }): ReactNode {
  const { table, record, patient, toxicity, hasOlderVersion } = missingRecord;
  const getMemberName = useMemberName();
  const { studies } = useSiteDirectory();
  const ctcaeVersion = studies.find(({ id }) => id === patient?.studyId)?.ctcaeVersion ?? CTCAE_VERSION;
  const subtitleParts = [
    toxicity && getDisplayTerm(toxicity, ctcaeVersion),
    patient && table !== 'patients' && formatPatientLabel(patient),
    'createdBy' in record && `Entered by ${getMemberName(record.createdBy)}`,
  ];

  return (
    <ListGroup>
      <ListRow
        leading={<IconCircle icon="warning" />}
        title={hasOlderVersion ? `${RECORD_NAMES[table]}: latest changes` : RECORD_NAMES[table]}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
      >
        <Text variant="detail" isStruck={'status' in record && record.status === 'struck'}>
          {describeRecord(table, record, ctcaeVersion)}
        </Text>
      </ListRow>
    </ListGroup>
  );
}
