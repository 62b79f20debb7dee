import {
  formatDateTime,
  formatGrade,
  formatSaeCountdown,
  getSaeDeadline,
  SERIOUS_CRITERION_LABELS,
} from '@graftline/clinical';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type AdverseEvent, listAdverseEvents } from '@/features/adverse-events/adverse-event';
import { openAdverseEvent } from '@/features/adverse-events/event-navigation';
import { useHasUnsentSae } from '@/features/adverse-events/useHasUnsentSae';
import { getCtcaeVersion } from '@/features/records/find-record';
import { formatPatientLabel } from '@/features/records/patient-label';
import { ChartPlaceholderRow } from '@/features/review/ChartPlaceholderRow';
import type { Patient, Toxicity } from '@/sync/local-records';
import { usePatientChart } from '@/sync/usePatientChart';
import { useSiteDirectory } from '@/sync/useSiteDirectory';
import { Badge } from '@/ui/Badge';
import { ListRow } from '@/ui/ListRow';
import { SeverityBadge } from '@/ui/SeverityBadge';
import { Text } from '@/ui/Text';
import { useNow } from '@/ui/useNow';

import { findRowEvent, type SeriousRow } from './serious-rows';

export function SeriousEventRow({ row }: { row: SeriousRow }): ReactNode {
  const directory = useSiteDirectory();
  const chartQuery = usePatientChart(row.patientId);
  const chart = chartQuery.data;
  const event = chart && findRowEvent(row, listAdverseEvents(chart, getCtcaeVersion(chart, directory)));

  return chart && event ? (
    <LoadedRow patient={chart.patient} event={event} />
  ) : (
    <ChartPlaceholderRow chartQuery={chartQuery} />
  );
}

function LoadedRow({ patient, event }: { patient: Patient; event: AdverseEvent }): ReactNode {
  const { toxicity, displayTerm, latestGrade } = event;
  const now = useNow();
  const warning = useHasUnsentSae([toxicity]) && 'Not synced: no one has been alerted yet';
  const deadline = getSaeDeadline(toxicity);
  const countdown = deadline !== null && `Report ${formatSaeCountdown(deadline, now)}`;
  const criteria = toxicity.seriousCriteria.map((criterion) => SERIOUS_CRITERION_LABELS[criterion]);
  const summary = [formatPatientLabel(patient), ...criteria].join(' · ');
  const subtitle = describeReportTime(toxicity);

  return (
    <ListRow
      title={displayTerm}
      subtitle={subtitle}
      badge={<SeverityBadge label={formatGrade(latestGrade)} severity={latestGrade} />}
      onPress={() => openAdverseEvent(toxicity)}
    >
      <Text variant="detail">{summary}</Text>
      {countdown && (
        <View style={styles.countdown}>
          <Badge label={countdown} tone="error" icon="clock" />
        </View>
      )}
      {warning && (
        <Text variant="control" color="error">
          {warning}
        </Text>
      )}
    </ListRow>
  );
}

function describeReportTime(toxicity: Toxicity): string | null {
  if (toxicity.reportedAt !== null) return `Reported ${formatDateTime(toxicity.reportedAt)}`;
  const deadline = getSaeDeadline(toxicity);
  return deadline && `Due ${formatDateTime(deadline)}`;
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', paddingVertical: 3 },
});
