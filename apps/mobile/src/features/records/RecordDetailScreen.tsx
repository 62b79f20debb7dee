import { isActive } from '@graftline/clinical';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { RejectedRecordNotice } from '@/features/sync/RejectedRecordNotice';
import { type PatientChart } from '@/sync/local-records';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { DetailScreen } from '@/ui/DetailScreen';
import { IconButton } from '@/ui/IconButton';
import { Notice } from '@/ui/Notice';
import { ScreenScroll } from '@/ui/ScreenScroll';
import { useNow } from '@/ui/useNow';

import { formatPatientSubtitle } from './patient-label';
import { getAuditHref } from './record-routes';
import { getStrikeWording, type StrikeTarget } from './strike-target';
import { StrikeSheet } from './StrikeSheet';
import { useCanEdit } from './useCanEdit';
import { useStrikeDescription } from './useStrikeDescription';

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
    <DetailScreen title={title} subtitle={formatPatientSubtitle(patient, now)} actions={actions}>
      <ScreenScroll onRefresh={() => engine.syncNow()}>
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
