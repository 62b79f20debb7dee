import { CTCAE_GRADES } from '../ctcae';
import { formatList, formatNumber } from '../values';
import { EVENT_FILTERS, type EventFilter, type EventTable } from './event-tally';
import { UNGRADED } from './report-patient';

export const EVENT_FILTER_LABELS: Record<EventFilter, string> = {
  severe: 'Grade 3+',
  serious: 'Serious',
  related: 'Related',
};

const FILTER_DESCRIPTIONS: Record<EventFilter, string> = {
  severe: 'grade 3 or more',
  serious: 'serious',
  related: 'at least possibly related',
};

/** `grade 3 or more and serious` */
export function describeEventFilters(filters: readonly EventFilter[]): string {
  const orderedFilters = EVENT_FILTERS.filter((filter) => filters.includes(filter));
  return formatList(orderedFilters.map((filter) => FILTER_DESCRIPTIONS[filter]));
}

/** Lists grades 1 to 5, after `UNGRADED` if a row of `table` counts a patient there. */
export function listTableGrades({ organClasses }: EventTable): readonly number[] {
  const hasUngraded = organClasses.some(({ terms }) =>
    terms.some((row) => row.countsByGrade[UNGRADED] !== 0),
  );
  return hasUngraded ? [UNGRADED, ...CTCAE_GRADES] : CTCAE_GRADES;
}

export function formatTableGrade(grade: number): string {
  return grade === UNGRADED ? 'No grade' : `Grade ${grade}`;
}

/** A whole percentage. It is `0%` only for none and `100%` only for all. */
export function formatPercentage(count: number, totalCount: number): string {
  if (count === 0) return '0%';
  const percentage = Math.round((100 * count) / totalCount);
  if (percentage === 0) return '<1%';
  return percentage === 100 && count < totalCount ? '>99%' : `${percentage}%`;
}

/** `3 (25%)` */
export function formatCountAndPercentage(count: number, totalCount: number): string {
  return `${formatNumber(count)} (${formatPercentage(count, totalCount)})`;
}
