import {
  ACUTE_CRITERIA_LABELS,
  ACUTE_ORGAN_LABELS,
  ACUTE_ORGANS,
  type AcuteOrgan,
  type AssessmentSummary,
  CHRONIC_CRITERIA_NAME,
  CHRONIC_SEVERITY_LABELS,
  describeAcuteCriteria,
  describeChronicScores,
  describeUnassessedChronicOrgans,
  formatAcuteGradeLabel,
  formatCount,
  formatDate,
  getAcuteOrganStage,
  getChronicSeverityLevel,
  isActive,
  isPartialAcuteAssessment,
  isPartialChronicAssessment,
  listAcuteFindings,
  sortOldestFirst,
  summarizeAcuteGvhd,
  summarizeChronicGvhd,
} from '@graftline/clinical';

import type { Html, HtmlContent } from '@/features/documents/html/html';
import { renderSection } from '@/features/documents/html/render-document';
import { renderTable, type TableColumn } from '@/features/documents/html/render-table';
import { SECTION_TITLES } from '@/features/summary/summary-sections';
import type { AcuteAssessment, ChronicAssessment } from '@/sync/local-records';
import { getMemberName } from '@/sync/member-name';

import {
  describeStruckCount,
  joinParts,
  renderBadge,
  renderDate,
  renderSecondaryLine,
  renderStrikeNote,
  renderSyncTag,
} from './fragments';
import type { SummaryInput } from './summary-input';

interface AssessmentResult {
  label: string;
  severity: number;
  isPartial: boolean;
}

/** What differs between the acute and the chronic section. */
interface AssessmentLayout<Assessment> {
  title: string;
  criteriaText: string;
  assessments: Assessment[];
  summary: AssessmentSummary<Assessment> | null;
  getResult: (assessment: Assessment) => AssessmentResult;
  detailColumns: TableColumn[];
  listDetailCells: (assessment: Assessment) => HtmlContent[];
}

export function renderAcuteSection(input: SummaryInput): Html {
  const assessments = input.chart.acuteAssessments;
  return renderAssessmentSection(input, {
    title: SECTION_TITLES.acute,
    criteriaText: describeAcuteCriteria(assessments, input.origin.study.acuteCriteria),
    assessments,
    summary: summarizeAcuteGvhd(assessments),
    getResult: (assessment) => ({
      label: formatAcuteGradeLabel(assessment.overallGrade),
      severity: assessment.overallGrade,
      isPartial: isPartialAcuteAssessment(assessment),
    }),
    detailColumns: [
      ...ACUTE_ORGANS.map((organ) => ({ heading: ACUTE_ORGAN_LABELS[organ] })),
      { heading: 'Criteria', widthPercent: 13 },
    ],
    listDetailCells: (assessment) => [
      ...ACUTE_ORGANS.map((organ) => renderAcuteOrgan(assessment, organ)),
      renderSecondaryLine(ACUTE_CRITERIA_LABELS[assessment.criteria]),
    ],
  });
}

function renderAcuteOrgan(assessment: AcuteAssessment, organ: AcuteOrgan): HtmlContent {
  const stage = getAcuteOrganStage(assessment, organ);
  if (stage === null) return renderSecondaryLine(`${ACUTE_ORGAN_LABELS[organ]} not assessed`);
  return [
    `${ACUTE_ORGAN_LABELS[organ]} stage ${stage}`,
    listAcuteFindings(assessment, organ).map(renderSecondaryLine),
  ];
}

export function renderChronicSection(input: SummaryInput): Html {
  const assessments = input.chart.chronicAssessments;
  return renderAssessmentSection(input, {
    title: SECTION_TITLES.chronic,
    criteriaText: CHRONIC_CRITERIA_NAME,
    assessments,
    summary: summarizeChronicGvhd(assessments),
    getResult: (assessment) => ({
      label: CHRONIC_SEVERITY_LABELS[assessment.severity],
      severity: getChronicSeverityLevel(assessment.severity),
      isPartial: isPartialChronicAssessment(assessment),
    }),
    detailColumns: [{ heading: 'Organs that score above 0' }],
    listDetailCells: (assessment) => [
      [
        describeChronicScores(assessment),
        renderSecondaryLine(describeUnassessedChronicOrgans(assessment.scores)),
      ],
    ],
  });
}

function renderAssessmentSection<Assessment extends AcuteAssessment | ChronicAssessment>(
  { chart, members }: SummaryInput,
  layout: AssessmentLayout<Assessment>,
): Html {
  const columns = [
    { heading: 'Date', widthPercent: 12 },
    { heading: 'Result', widthPercent: 11.5 },
    ...layout.detailColumns,
    { heading: 'Entered by', widthPercent: 14 },
  ];
  const rows = sortOldestFirst(layout.assessments, ({ date }) => date).map((assessment) => {
    const { label, severity, isPartial } = layout.getResult(assessment);
    const isStruck = !isActive(assessment);
    const cells = [
      renderDate(assessment.date, chart.patient.transplantDate),
      [renderBadge(label, isStruck ? null : severity), isPartial && renderSecondaryLine('Partial')],
      ...layout.listDetailCells(assessment),
      [getMemberName(members, assessment.createdBy), renderSyncTag(assessment)],
    ];
    return { cells, isStruck, notes: [renderStrikeNote(assessment, members)] };
  });
  return renderSection(layout.title, describeAssessments(layout), renderTable(columns, rows));
}

function describeAssessments<Assessment extends AcuteAssessment | ChronicAssessment>({
  criteriaText,
  assessments,
  summary,
  getResult,
}: AssessmentLayout<Assessment>): string {
  function describeResult(assessment: Assessment): string {
    const { label, isPartial } = getResult(assessment);
    return isPartial ? `${label} (partial)` : label;
  }
  return joinParts([
    criteriaText,
    summary === null ? 'Not assessed' : formatCount(assessments.filter(isActive).length, 'assessment'),
    summary && `Latest: ${describeResult(summary.current)}`,
    summary && `Maximum: ${describeResult(summary.maximum)} on ${formatDate(summary.maximum.date)}`,
    describeStruckCount(assessments),
  ]);
}
