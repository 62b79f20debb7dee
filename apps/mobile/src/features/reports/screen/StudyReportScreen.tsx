import type { ReactNode } from 'react';

import { FirstSyncGate } from '@/features/documents/FirstSyncGate';
import { MissingStudyScreen } from '@/features/studies/MissingStudyScreen';
import { useRouteStudy } from '@/features/studies/useRouteStudy';

import { RejectedChangesGate } from './RejectedChangesGate';
import { REPORT_TITLE, StudyReportView } from './StudyReportView';

export function StudyReportScreen(): ReactNode {
  const { study } = useRouteStudy();
  return (
    <FirstSyncGate title={REPORT_TITLE}>
      {study === undefined ? (
        <MissingStudyScreen title={REPORT_TITLE} />
      ) : (
        <RejectedChangesGate study={study}>
          <StudyReportView key={study.id} study={study} />
        </RejectedChangesGate>
      )}
    </FirstSyncGate>
  );
}
