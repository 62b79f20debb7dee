import { formatDateTime, formatDateWithTransplantDay, isActive } from '@graftline/clinical';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { MissingRecordScreen } from '@/features/records/MissingRecordScreen';
import { RecordDetailScreen } from '@/features/records/RecordDetailScreen';
import { useCanEdit } from '@/features/records/useCanEdit';
import { type PatientChart } from '@/sync/local-records';
import { useMemberName } from '@/sync/useMemberName';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { SyncMark } from '@/ui/feedback/SyncMark';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { ResultBanner } from '@/ui/ResultBanner';
import { SectionHeader } from '@/ui/SectionHeader';

import { type AssessmentView } from './assessment-view';
import { openAssessmentForm } from './open-assessment';
import { OrganRow } from './OrganRow';

interface AssessmentDetailProps<Assessment> {
  title: string;
  organsHeading: string;
  chart: PatientChart;
  assessments: readonly Assessment[];
  buildView: (assessment: Assessment) => AssessmentView;
}

/** Shows the one of `assessments` that the route's `assessmentId` names. */
export function AssessmentDetail<Assessment extends AssessmentView['record']>({
  title,
  organsHeading,
  chart,
  assessments,
  buildView,
}: AssessmentDetailProps<Assessment>): ReactNode {
  const { assessmentId } = useLocalSearchParams<{ assessmentId: string }>();
  const getMemberName = useMemberName();
  const canEdit = useCanEdit(chart.patient);
  const record = assessments.find(({ id }) => id === assessmentId);
  if (record === undefined) return <MissingRecordScreen title={title} />;

  const { table, banner, isPartial, organs } = buildView(record);
  const isStruck = !isActive(record);
  const target = { table, record, title: `${title}: ${banner.result}`, date: record.date };
  const isDateAssessed = assessments.some((other) => isActive(other) && other.date === record.date);

  return (
    <RecordDetailScreen title={title} chart={chart} target={target}>
      <ResultBanner {...banner} isStruck={isStruck} />
      {canEdit && !isDateAssessed && (
        <Button
          label="Replace"
          variant="tonal"
          onPress={() => openAssessmentForm(table, { patientId: record.patientId, sourceId: record.id })}
        />
      )}
      <ListGroup>
        <ListRow
          icon="calendar"
          title={formatDateWithTransplantDay(record.date, chart.patient.transplantDate)}
          trailing={isPartial && <Badge label="Partial" />}
        />
        <ListRow
          icon="person"
          title={getMemberName(record.createdBy)}
          subtitle={`Entered ${formatDateTime(record.createdAt)}`}
          trailing={<SyncMark state={record.syncState} isIconOnly />}
        />
      </ListGroup>
      <SectionHeader title={organsHeading} />
      <ListGroup>
        {organs.map((organ) => (
          <OrganRow key={organ.label} organ={organ} isStruck={isStruck} />
        ))}
      </ListGroup>
    </RecordDetailScreen>
  );
}
