import {
  type BarLayout,
  buildTimeline,
  formatDateRange,
  layOutBars,
  summarizeTimelineRow,
  type Timeline,
  type TimelineRow,
  toCalendarDate,
} from '@graftline/clinical';

import { html, type Html, joinHtml } from '@/features/documents/html/html';
import { renderSection } from '@/features/documents/html/render-document';
import { renderUnbrokenTables, type TableRow } from '@/features/documents/html/render-table';
import { SECTION_TITLES } from '@/features/summary/summary-sections';

import { joinParts, renderSecondaryLine } from './fragments';
import type { SummaryInput } from './summary-input';

// In percent of the track, which is about 380 pt wide.
const TRACK_METRICS = { trackWidth: 100, characterWidth: 1.3 };

export function renderTimelineSection({ chart, origin }: SummaryInput): Html {
  const today = toCalendarDate(new Date(origin.createdAt));
  const timeline = buildTimeline(chart, { ctcaeVersion: origin.study.ctcaeVersion, today, range: 'all' });
  if (timeline.sections.length === 0) return renderSection(SECTION_TITLES.timeline, 'Nothing recorded', null);

  const tickLabels = timeline.ticks.map(
    ({ position, label }) => html`<span class="tick" style="left: ${100 * position}%">${label}</span>`,
  );
  const gridlines = joinHtml(
    timeline.ticks.map(({ position }) => html`<div class="gridline" style="left: ${100 * position}%"></div>`),
  );
  const tables = timeline.sections.map(({ title, rows }) =>
    renderUnbrokenTables(
      [{ heading: title, widthPercent: 25 }, { heading: html`<div class="track">${tickLabels}</div>` }],
      rows.map((row) => toTableRow(row, timeline, gridlines)),
    ),
  );
  const introduction = joinParts([
    formatDateRange(timeline.startDate, timeline.endDate),
    chart.patient.transplantDate !== null && 'Days from transplant',
    'Bars show the grade or dose; a dashed one is a partial assessment',
  ]);
  return renderSection(SECTION_TITLES.timeline, introduction, tables);
}

function toTableRow(row: TimelineRow, { dayCount }: Timeline, gridlines: Html): TableRow {
  const layouts = layOutBars(row.bars, { ...TRACK_METRICS, dayCount });
  const hasHiddenLabel = layouts.some(({ isLabelVisible }) => !isLabelVisible);
  return {
    cells: [
      [row.label, hasHiddenLabel && renderSecondaryLine(summarizeTimelineRow(row))],
      html`<div class="track">${gridlines}${joinHtml(layouts.map(renderBar))}</div>`,
    ],
  };
}

function renderBar({ bar: { period }, left, right, isLabelVisible }: BarLayout): Html {
  const classNames = `bar severity-${period.severity ?? 'none'} ${period.isPartial ? 'partial' : ''}`;
  const style = `left: ${left}%; width: ${right - left}%; z-index: ${period.severity ?? 0}`;
  return html`<div class="${classNames}" style="${style}">${isLabelVisible && period.label}</div>`;
}
