import { ATTRIBUTION_LABELS, formatDate, formatGrade } from '@graftline/clinical';
import type { ReactNode } from 'react';

import { openAdverseEvent, openReview } from '@/features/adverse-events/event-navigation';
import { formatPatientLabel } from '@/features/records/patient-label';
import { useCanSign } from '@/features/records/useCanSign';
import { ChartPlaceholderRow } from '@/features/review/ChartPlaceholderRow';
import { listEventsToSign, type ReviewEvent } from '@/features/review/review-event';
import type { PatientListEntry } from '@/sync/local-records';
import { usePatientChart } from '@/sync/usePatientChart';
import { useSiteDirectory } from '@/sync/useSiteDirectory';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Column';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Row } from '@/ui/Row';
import { SectionHeader } from '@/ui/SectionHeader';
import { SeverityBadge } from '@/ui/SeverityBadge';

export function UnsignedPatientGroup({
  entry: { patient, summary },
}: {
  entry: PatientListEntry;
}): ReactNode {
  const canSign = useCanSign();
  const directory = useSiteDirectory();
  const chartQuery = usePatientChart(patient.id);
  const patientLabel = formatPatientLabel(patient);

  const reviewButton = (
    <Button
      label="Review"
      aria-label={`Review ${patientLabel}`}
      icon="signature"
      variant="tonal"
      isCompact
      onPress={() => openReview([patient.id])}
    />
  );

  return (
    <Column gap={10}>
      <SectionHeader title={patientLabel} action={canSign && reviewButton} />
      <ListGroup>
        {chartQuery.data
          ? listEventsToSign(chartQuery.data, directory).map((event) => (
              <UnsignedEventRow key={event.toxicity.id} event={event} />
            ))
          : Array.from({ length: summary.unsignedAeCount }, (_, index) => (
              <ChartPlaceholderRow key={index} chartQuery={chartQuery} />
            ))}
      </ListGroup>
    </Column>
  );
}

function UnsignedEventRow({ event }: { event: ReviewEvent }): ReactNode {
  const { toxicity, displayTerm, latestGrade } = event;
  const subtitle = `${ATTRIBUTION_LABELS[toxicity.attribution]} · Onset ${formatDate(toxicity.onsetDate)}`;
  const flags = [
    toxicity.serious && 'Serious',
    event.signatureState === 'changed' && 'Changed since signing',
    event.shownSequence === null && 'Has unsent changes',
  ].filter((flag) => flag !== false);

  return (
    <ListRow
      title={displayTerm}
      subtitle={subtitle}
      badge={<SeverityBadge label={formatGrade(latestGrade)} severity={latestGrade} />}
      onPress={() => openAdverseEvent(toxicity)}
    >
      {flags.length > 0 && (
        <Row gap={6} isWrapping>
          {flags.map((flag) => (
            <Badge key={flag} label={flag} tone="info" />
          ))}
        </Row>
      )}
    </ListRow>
  );
}
