import {
  describeEventFilters,
  type EventTallyRow,
  formatCount,
  formatCountAndPercentage,
  formatNumber,
  formatTableGrade,
  type GvhdTable,
  listTableGrades,
} from '@graftline/clinical';

import { type DocumentOrigin, getStudyCode } from '@/features/documents/document-origin';
import { html, type Html } from '@/features/documents/html/html';
import { renderDocument, renderSection } from '@/features/documents/html/render-document';
import { renderUnbrokenTables, type TableRow } from '@/features/documents/html/render-table';

import { type BarSegment, getGradeSeverity, listGradeSegments } from './bar-segments';
import { EVENT_COUNTING_RULE, GVHD_COUNTING_RULE, type StudyReport } from './build-study-report';

export function buildReportHtml(report: StudyReport, origin: DocumentOrigin): string {
  const { enrolledCount, filters, gvhdTables, unsentWarning } = report;
  return renderDocument({
    kind: 'Study report',
    title: getStudyCode(origin.study),
    origin,
    facts: {
      Enrolled: formatCount(enrolledCount, 'patient'),
      'Events counted': filters.length === 0 ? 'All' : `Only ${describeEventFilters(filters)}`,
    },
    warnings: unsentWarning === null ? [] : [unsentWarning],
    sections: [
      renderEventSection(report, origin.study.ctcaeVersion),
      gvhdTables.map((table) => renderGvhdSection(table, enrolledCount)),
    ],
    footnote: 'The full length of a bar stands for all enrolled patients.',
  });
}

function renderEventSection({ events, enrolledCount }: StudyReport, ctcaeVersion: string): Html {
  const grades = listTableGrades(events);

  function toTableRow(row: EventTallyRow, label: Html | string): TableRow {
    const counts = grades.map((grade) => formatNumber(row.countsByGrade[grade] ?? 0));
    const total = html`<b>${formatCountAndPercentage(row.patientCount, enrolledCount)}</b>`;
    return { cells: [label, ...counts, total, renderBar(listGradeSegments(row), enrolledCount)] };
  }

  function renderGroup(heading: string, total: EventTallyRow, terms: EventTallyRow[]): Html[] {
    const columns = [
      { heading },
      ...grades.map((grade) => ({ heading: formatTableGrade(grade), widthPercent: 8.5, isNumeric: true })),
      { heading: 'Patients', widthPercent: 12, isNumeric: true },
      { heading: '', widthPercent: 15 },
    ];
    const termRows = terms.map((term) => toTableRow(term, term.label));
    return renderUnbrokenTables(columns, [toTableRow(total, html`<b>Any event</b>`), ...termRows]);
  }

  return renderSection(
    'Adverse events by worst grade',
    html`CTCAE ${ctcaeVersion}. ${EVENT_COUNTING_RULE}<br />${grades.map(renderLegendItem)}`,
    [
      renderGroup('All organ classes', events.total, []),
      events.organClasses.map(({ total, terms }) => renderGroup(total.label, total, terms)),
    ],
  );
}

function renderGvhdSection({ title, criteriaName, rows }: GvhdTable, enrolledCount: number): Html {
  const columns = [
    { heading: 'Highest result' },
    { heading: 'Patients', widthPercent: 15, isNumeric: true },
    { heading: '', widthPercent: 60 },
  ];
  const tableRows = rows.map((row) => ({
    cells: [
      row.label,
      formatCountAndPercentage(row.patientCount, enrolledCount),
      renderBar([row], enrolledCount),
    ],
  }));
  return renderSection(
    title,
    `${criteriaName}. ${GVHD_COUNTING_RULE}`,
    renderUnbrokenTables(columns, tableRows),
  );
}

function renderLegendItem(grade: number): Html {
  const swatch = html`<span class="swatch segment severity-${getGradeSeverity(grade)}"></span>`;
  return html`<span class="legend-item">${swatch}${formatTableGrade(grade)}</span>`;
}

function renderBar(segments: BarSegment[], enrolledCount: number): Html {
  const renderSegment = ({ severity, patientCount }: BarSegment): Html =>
    html`<div
      class="segment severity-${severity}"
      style="width: ${(100 * patientCount) / enrolledCount}%"
    ></div>`;
  return html`<div class="stacked-bar">
    ${segments.filter(({ patientCount }) => patientCount > 0).map(renderSegment)}
  </div>`;
}
