import { type CalendarDate, countDaysBetween, formatDate, formatDateRange } from '../values';
import { buildAxis, getRecordInterval, type TimelineAxis, type TimelineRange } from './axis';
import { listDaySpans } from './day-spans';
import {
  listAdverseEventSeries,
  listDoseSeries,
  listGvhdSeries,
  type Series,
  type TimelineChart,
  type TimelinePeriod,
} from './series';
import { listTicks, type TimelineTick } from './ticks';

export interface TimelineOptions {
  ctcaeVersion: string;
  today: CalendarDate;
  range: TimelineRange;
  /** 0, the default, is the latest page of `range`. */
  pageIndex?: number;
}

/** `start` and `end` run from 0 to 1 along the axis. */
export interface TimelineBar {
  period: TimelinePeriod;
  start: number;
  end: number;
}

export interface TimelineRow {
  label: string;
  /** At least one, oldest first. They do not overlap. */
  bars: TimelineBar[];
}

interface TimelineSection {
  title: string;
  rows: TimelineRow[];
}

export interface Timeline extends TimelineAxis {
  ticks: TimelineTick[];
  /** The end of today, from 0 to 1. Null if today is not on the axis. */
  todayPosition: number | null;
  /** Only the sections that have a bar on the axis. */
  sections: TimelineSection[];
}

/** Puts a patient's active GVHD results, AE grades and doses on one axis. */
export function buildTimeline(
  chart: TimelineChart,
  { ctcaeVersion, today, range, pageIndex = 0 }: TimelineOptions,
): Timeline {
  const followUpEndDate = chart.patient.offStudyDate ?? today;
  const seriesGroups = [
    { title: 'GVHD', seriesList: listGvhdSeries(chart, followUpEndDate) },
    { title: 'Adverse events', seriesList: listAdverseEventSeries(chart, ctcaeVersion) },
    { title: 'Immunosuppression', seriesList: listDoseSeries(chart, today) },
  ];
  const allPeriods = seriesGroups.flatMap(({ seriesList }) => seriesList).flatMap(({ periods }) => periods);
  const recordInterval = getRecordInterval(allPeriods, followUpEndDate);
  const axis = buildAxis(recordInterval, range, pageIndex);
  const isTodayOnAxis = axis.startDate <= today && today <= axis.endDate;

  return {
    ...axis,
    ticks: listTicks(axis, chart.patient.transplantDate),
    todayPosition: isTodayOnAxis ? (countDaysBetween(axis.startDate, today) + 1) / axis.dayCount : null,
    sections: seriesGroups
      .map(({ title, seriesList }) => ({
        title,
        rows: mergeRows(seriesList.map((series) => buildRow(series, axis, recordInterval.endDate))),
      }))
      .filter(({ rows }) => rows.length > 0),
  };
}

/** `13 Dec – 17 Dec 2026`, or `Assessed 09 Jan 2027, partial`: an assessment has no duration of its own. */
export function describeBarDates({ period }: TimelineBar): string {
  const { table, startDate, endDate, isPartial } = period;
  if (table === 'toxicities' || table === 'drugCourses') return formatDateRange(startDate, endDate);
  return `Assessed ${formatDate(startDate)}${isPartial ? ', partial' : ''}`;
}

/** `Grade 2`, `Worst: Grade 3` or `Last: 1.5 mg`, for a row whose bars are too narrow for their labels. */
export function summarizeTimelineRow({ bars }: TimelineRow): string {
  const periods = bars.map(({ period }) => period);
  // Doses have no severity, so the tie goes to the last one.
  const { table, title } = periods.reduce((worst, period) =>
    (period.severity ?? 0) >= (worst.severity ?? 0) ? period : worst,
  );
  if (periods.every((period) => period.title === title)) return title;
  return `${table === 'drugCourses' ? 'Last' : 'Worst'}: ${title}`;
}

function buildRow({ label, periods }: Series, axis: TimelineAxis, lastDate: CalendarDate): TimelineRow {
  const bars = listDaySpans(periods, axis.startDate, lastDate)
    .filter(({ startDay, endDay }) => endDay > 0 && startDay < axis.dayCount)
    .map(({ period, startDay, endDay }) => ({
      period,
      start: Math.max(0, startDay / axis.dayCount),
      end: Math.min(1, endDay / axis.dayCount),
    }));
  return { label, bars };
}

/** Drops empty rows, orders the rest by start, and puts a recurrence on the row of an episode that has ended. */
function mergeRows(rows: TimelineRow[]): TimelineRow[] {
  const getStart = ({ bars }: TimelineRow): number => bars[0]?.start ?? 0;
  const getEnd = ({ bars }: TimelineRow): number => bars.at(-1)?.end ?? 0;
  const sortedRows = rows
    .filter(({ bars }) => bars.length > 0)
    .sort((left, right) => getStart(left) - getStart(right));

  const rowsByLabel = new Map<string, TimelineRow[]>();
  for (const row of sortedRows) {
    const sameLabelRows = rowsByLabel.get(row.label) ?? [];
    const endedRow = sameLabelRows.find((earlierRow) => getEnd(earlierRow) <= getStart(row));
    if (endedRow) endedRow.bars.push(...row.bars);
    else rowsByLabel.set(row.label, [...sameLabelRows, row]);
  }
  return [...rowsByLabel.values()].flat();
}
