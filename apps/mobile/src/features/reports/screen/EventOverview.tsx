import {
  describeEventFilters,
  EVENT_FILTER_LABELS,
  EVENT_FILTERS,
  type EventFilter,
  formatNumber,
  formatPercentage,
} from '@graftline/clinical';
import type { ReactNode } from 'react';

import type { StudyReport } from '@/features/reports/build-study-report';
import { Column } from '@/ui/Column';
import { HeroCard } from '@/ui/HeroCard';
import { Chip } from '@/ui/inputs/Chip';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

import { UnsentNotice } from './UnsentNotice';

export interface EventOverviewProps {
  report: StudyReport;
  /** The chosen filters, which `report` lags behind during a recount. */
  filters: EventFilter[];
  onFiltersChange: (filters: EventFilter[]) => void;
}

export function EventOverview({ report, filters, onFiltersChange }: EventOverviewProps): ReactNode {
  const { enrolledCount } = report;
  const { patientCount } = report.events.total;
  const eventText =
    report.filters.length === 0
      ? 'an adverse event'
      : `an event that was ${describeEventFilters(report.filters)}`;

  function toggleFilter(filter: EventFilter): void {
    onFiltersChange(
      filters.includes(filter) ? filters.filter((other) => other !== filter) : [...filters, filter],
    );
  }

  return (
    <Column gap={spacing.md}>
      <UnsentNotice report={report} />
      <Row isWrapping>
        {EVENT_FILTERS.map((filter) => (
          <Chip
            key={filter}
            isFlexible
            role="checkbox"
            label={EVENT_FILTER_LABELS[filter]}
            isSelected={filters.includes(filter)}
            onPress={() => toggleFilter(filter)}
          />
        ))}
      </Row>
      <HeroCard
        title={`${formatNumber(patientCount)} of ${formatNumber(enrolledCount)}`}
        subtitle={`Patients with ${eventText}`}
        trailing={
          <Text variant="numberLarge" color="onHero">
            {formatPercentage(patientCount, enrolledCount)}
          </Text>
        }
      />
    </Column>
  );
}
