import {
  type Course,
  describeDosePeriod,
  type DosePeriod,
  formatCount,
  formatDose,
  isActive,
  listCourses,
  toCalendarDate,
} from '@graftline/clinical';

import { html, type Html, type HtmlContent } from '@/features/documents/html/html';
import { renderSection } from '@/features/documents/html/render-document';
import { renderTable, type TableColumn, type TableRow } from '@/features/documents/html/render-table';
import { describeStop, formatAdministration } from '@/features/drugs/course-text';
import { SECTION_TITLES } from '@/features/summary/summary-sections';
import type { DrugCourse, Member } from '@/sync/local-records';
import { getMemberName } from '@/sync/member-name';

import { joinParts, renderFreeText, renderSecondaryLine, renderStrikeNote, renderSyncTag } from './fragments';
import type { SummaryInput } from './summary-input';

const COLUMNS: TableColumn[] = [
  { heading: 'Drug', widthPercent: 21 },
  { heading: 'Dose' },
  { heading: 'Dates', widthPercent: 25 },
  { heading: 'Entered by', widthPercent: 14 },
];

export function renderDrugSection({ chart, origin, members }: SummaryInput): Html {
  const courses = listCourses(chart.drugCourses, toCalendarDate(new Date(origin.createdAt)));
  const rows = courses.flatMap((course) =>
    course.periods.map((period) => toTableRow(period, course, members)),
  );
  return renderSection(SECTION_TITLES.drugs, describeCourses(courses), renderTable(COLUMNS, rows));
}

function describeCourses(courses: Course[]): string {
  const activeCount = courses.filter(({ state }) => state !== 'struck').length;
  const currentDoses = courses
    .filter(({ state }) => state === 'current')
    .map(({ drug, displayEntry }) => `${drug} ${formatDose(displayEntry)}`);
  if (activeCount === 0) return 'None recorded';
  return `${formatCount(activeCount, 'course')} · Current: ${currentDoses.join(', ') || 'none'}`;
}

function toTableRow(period: DosePeriod<DrugCourse>, course: Course<DrugCourse>, members: Member[]): TableRow {
  const { entry, state } = period;
  const stateText = joinParts([
    state === 'current' && 'Current dose',
    entry === course.displayEntry && describeStop(course),
  ]);
  return {
    isStruck: !isActive(entry),
    cells: [
      html`<b>${entry.drug}</b>`,
      html`<b>${formatDose(entry)}</b> · ${formatAdministration(entry)}`,
      [describeDosePeriod(period), renderSecondaryLine(stateText)],
      [getMemberName(members, entry.createdBy), renderSyncTag(entry)],
    ],
    notes: isActive(entry) ? listFreeTextNotes(entry) : [renderStrikeNote(entry, members)],
  };
}

function listFreeTextNotes({ changeReason, notes }: DrugCourse): HtmlContent[] {
  return [
    changeReason && ['Reason for the change: ', renderFreeText(changeReason)],
    notes && ['Notes: ', renderFreeText(notes)],
  ];
}
