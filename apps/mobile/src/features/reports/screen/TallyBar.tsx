import { formatCount, formatNumber, formatPercentage } from '@graftline/clinical';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { BarSegment } from '@/features/reports/bar-segments';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { getSeverityColors } from '@/ui/theme/severity';
import { createThemedStyles } from '@/ui/theme/themed-styles';
import { radius, spacing } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

interface TallyBarProps {
  label: string;
  segments: BarSegment[];
  enrolledCount: number;
  /** Lists each segment with its count under the bar. */
  hasLegend?: boolean;
  isTotal?: boolean;
}

const PERCENTAGE_WIDTH = 38;

const describeSegment = ({ label, patientCount }: BarSegment): string =>
  `${label}: ${formatNumber(patientCount)}`;

/** One row of a report. The bar's full length stands for `enrolledCount`. */
export function TallyBar({ label, segments, enrolledCount, hasLegend, isTotal }: TallyBarProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const patientCount = segments.reduce((sum, segment) => sum + segment.patientCount, 0);
  const percentage = formatPercentage(patientCount, enrolledCount);
  const getFill = ({ severity }: BarSegment): { backgroundColor: string } => ({
    backgroundColor: getSeverityColors(theme, severity).stripe,
  });
  const spokenParts = [
    label,
    `${formatNumber(patientCount)} of ${formatCount(enrolledCount, 'patient')}`,
    percentage,
    ...(hasLegend ? segments.map(describeSegment) : []),
  ];

  return (
    <View accessible role="group" aria-label={spokenParts.join(', ')} style={styles.container}>
      <Row>
        <Text variant={isTotal ? 'row' : 'body'} style={styles.label}>
          {label}
        </Text>
        <Text variant="number">{formatNumber(patientCount)}</Text>
        <Text variant="meta" style={[styles.percentage, { minWidth: PERCENTAGE_WIDTH * fontScale }]}>
          {percentage}
        </Text>
      </Row>
      <View style={[styles.track, isTotal && styles.totalTrack]}>
        {segments.map((segment) => (
          <View
            key={segment.label}
            style={[
              styles.segment,
              getFill(segment),
              { width: `${(100 * segment.patientCount) / enrolledCount}%` },
            ]}
          />
        ))}
      </View>
      {hasLegend && (
        <View style={styles.legend}>
          {segments.map((segment) => (
            <Row key={segment.label} gap={spacing.xs}>
              <View style={[styles.swatch, getFill(segment)]} />
              <Text variant="caption">{`${segment.label} (n=${formatNumber(segment.patientCount)})`}</Text>
            </Row>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ severity }) => ({
  container: { gap: 6, paddingVertical: spacing.md },
  label: { flex: 1 },
  percentage: { textAlign: 'right' },
  track: {
    gap: 2,
    flexDirection: 'row',
    height: 6,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: severity.unknown.fill,
  },
  // Shrinks to make room for the track's gaps, which separate grades of a similar color.
  segment: { flexShrink: 1 },
  totalTrack: { height: 10 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  swatch: { width: 8, height: 8, borderRadius: radius.round },
}));
