import { isActive } from '@graftline/clinical';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ChartLoader } from '@/features/records/ChartLoader';
import { getPatientHref } from '@/features/records/record-routes';
import { RejectedRecordNotice } from '@/features/records/RejectedRecordNotice';
import type { PatientChart } from '@/sync/local-records';
import { SyncMark } from '@/ui/feedback/SyncMark';
import { IconButton } from '@/ui/IconButton';
import { DetailScreen } from '@/ui/screens/DetailScreen';
import { ScreenSection } from '@/ui/screens/ScreenSection';
import { SegmentTabs } from '@/ui/SegmentTabs';

import { PatientHero } from './PatientHero';
import { PatientMenuButton } from './PatientMenuButton';
import { PatientStatusNotice } from './PatientStatusNotice';
import { SEGMENTS } from './segments';

const TITLE = 'Patient';

export function PatientDetailScreen(): ReactNode {
  return (
    <ChartLoader title={TITLE}>
      {(chart) => <PatientDetail key={chart.patient.id} chart={chart} />}
    </ChartLoader>
  );
}

function PatientDetail({ chart }: { chart: PatientChart }): ReactNode {
  const { patient } = chart;
  const [segmentValue, setSegmentValue] = useState('adverseEvents');
  const segment = SEGMENTS.find(({ value }) => value === segmentValue);

  const actions = (
    <>
      <SyncMark state={patient.syncState} isIconOnly />
      <IconButton
        icon="timeline"
        label="Timeline"
        onPress={() => router.navigate(`${getPatientHref(patient.id)}/timeline`)}
      />
      {isActive(patient) && (
        <IconButton
          icon="mail"
          label="E-mail summary"
          onPress={() => router.navigate(`/forms/summary?patientId=${patient.id}`)}
        />
      )}
      <PatientMenuButton patient={patient} />
    </>
  );

  return (
    <DetailScreen title={TITLE} actions={actions}>
      <ScreenSection>
        <PatientHero patient={patient} />
        <RejectedRecordNotice recordIds={[patient.id]} />
        <PatientStatusNotice patient={patient} />
        <SegmentTabs options={SEGMENTS} value={segmentValue} onChange={setSegmentValue} />
      </ScreenSection>
      {segment && <segment.Content chart={chart} />}
    </DetailScreen>
  );
}
