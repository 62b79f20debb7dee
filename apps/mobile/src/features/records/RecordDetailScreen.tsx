import { isActive, toCalendarDate } from '@graftline/clinical';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { getStrikeWording, type StrikeTarget } from '@/features/records/strike/strike-target';
import { StrikeSheet } from '@/features/records/strike/StrikeSheet';
import { useStrikeDescription } from '@/features/records/strike/useStrikeDescription';
import { type PatientChart } from '@/sync/local-records';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { Notice } from '@/ui/feedback/Notice';
import { IconButton } from '@/ui/IconButton';
import { DetailScreen } from '@/ui/screens/DetailScreen';
import { ScreenScroll } from '@/ui/screens/ScreenScroll';
import { useNow } from '@/ui/useNow';

import { formatPatientSubtitle } from './patient-label';
import { PatientLink } from './PatientLink';
import { getAuditHref } from './record-routes';
import { RejectedRecordNotice } from './RejectedRecordNotice';
import { useCanEdit } from './useCanEdit';

interface RecordDetailScreenProps {
  title: string;
  chart: PatientChart;
  target: StrikeTarget;
  auditRecordId?: string;
  /** The other records on the screen, whose rejected edits it also shows. */
  relatedRecordIds?: string[];
  children: ReactNode;
}

/** The frame of one record's screen, with its audit trail and strike actions. */
export function RecordDetailScreen({
  title,
  chart: { patient },
  target,
  auditRecordId = target.record.id,
  relatedRecordIds = [],
  children,
}: RecordDetailScreenProps): ReactNode {
  const { table, record } = target;
  const engine = useSyncEngine();
  const now = useNow();
  const describeStrike = useStrikeDescription();
  const canStrike = useCanEdit(patient) && isActive(record);
  const [isStriking, setIsStriking] = useState(false);

  const actions = (
    <>
      <IconButton
        icon="history"
        label="Audit trail"
        onPress={() => router.navigate(getAuditHref(patient.id, { table, recordId: auditRecordId }))}
      />
      {canStrike && (
        <IconButton
          icon="strike"
          label={getStrikeWording(target).label}
          onPress={() => setIsStriking(true)}
        />
      )}
    </>
  );

  return (
    <DetailScreen
      title={title}
      subtitle={formatPatientSubtitle(patient, toCalendarDate(now))}
      actions={actions}
    >
      <ScreenScroll onRefresh={() => engine.syncNow()}>
        <PatientLink patient={patient} />
        <RejectedRecordNotice recordIds={[record.id, ...relatedRecordIds]} />
        {!isActive(patient) && (
          <Notice icon="personOff" message="This patient was struck. Their records are read-only." />
        )}
        {!isActive(record) && <Notice icon="strike" message={describeStrike(record)} />}
        {children}
      </ScreenScroll>
      {isStriking && <StrikeSheet patient={patient} target={target} onClose={() => setIsStriking(false)} />}
    </DetailScreen>
  );
}
