import {
  ACTION_TAKEN_LABELS,
  ATTRIBUTION_LABELS,
  EXPECTEDNESS_LABELS,
  formatCount,
  formatDate,
  formatGrade,
  formatList,
  getSignatureState,
  groupByToxicity,
  isActive,
  isOpenToxicity,
  OUTCOME_LABELS,
  type SignatureState,
  sortOldestFirst,
} from '@graftline/clinical';

import type { AdverseEvent } from '@/features/adverse-events/adverse-event';
import { html, type Html, type HtmlContent } from '@/features/documents/html/html';
import { renderSection } from '@/features/documents/html/render-document';
import { renderTable, type TableColumn, type TableRow } from '@/features/documents/html/render-table';
import { SECTION_TITLES } from '@/features/summary/summary-sections';
import type { Member, ScoreEntry, Toxicity } from '@/sync/local-records';
import { getMemberName } from '@/sync/member-name';

import { listEventNotes } from './adverse-event-notes';
import {
  describeStruckCount,
  joinParts,
  renderBadge,
  renderDate,
  renderLines,
  renderSecondaryLine,
  renderSyncTag,
} from './fragments';
import type { SummaryInput } from './summary-input';

const COLUMNS: TableColumn[] = [
  { heading: 'No.', widthPercent: 5 },
  { heading: 'Event' },
  { heading: 'Dates', widthPercent: 20.5 },
  { heading: 'Grades', widthPercent: 20.5 },
  { heading: 'Assessment', widthPercent: 20 },
  { heading: 'Sign-off', widthPercent: 11 },
];

const SIGNATURE_STATE_LABELS: Record<SignatureState, HtmlContent> = {
  unsigned: 'Not signed',
  signed: html`<b>Signed</b>`,
  changed: html`<b>Changed since signing</b>`,
};

export function renderAdverseEventSection({ chart, origin, members }: SummaryInput): Html {
  const signaturesByToxicityId = groupByToxicity(chart.signatures);
  const getOnsetTime = ({ toxicity }: AdverseEvent): number => Date.parse(toxicity.onsetDate);
  const events = [...chart.adverseEvents].sort((left, right) => getOnsetTime(left) - getOnsetTime(right));

  const rows = events.map((event, index): TableRow => {
    const { toxicity, scores } = event;
    const signatures = signaturesByToxicityId.get(toxicity.id) ?? [];
    return {
      isStruck: !isActive(toxicity),
      cells: [
        index + 1,
        renderTerm(event),
        renderDates(toxicity, chart.patient.transplantDate),
        renderGrades(event, members),
        renderAssessment(toxicity),
        SIGNATURE_STATE_LABELS[getSignatureState(toxicity, scores, signatures)],
      ],
      notes: listEventNotes(event, signatures, members),
    };
  });
  const introduction = joinParts([
    `CTCAE ${origin.study.ctcaeVersion}`,
    describeCounts(chart.toxicities),
    describeStruckCount(chart.toxicities),
  ]);
  return renderSection(SECTION_TITLES.adverseEvents, introduction, renderTable(COLUMNS, rows));
}

function describeCounts(toxicities: Toxicity[]): string {
  const activeToxicities = toxicities.filter(isActive);
  if (activeToxicities.length === 0) return 'None recorded';
  const openCount = activeToxicities.filter(isOpenToxicity).length;
  const seriousCount = activeToxicities.filter(({ serious }) => serious).length;
  return `${formatCount(activeToxicities.length, 'event')} (${openCount} open, ${seriousCount} serious)`;
}

function renderTerm({ toxicity, term, displayTerm }: AdverseEvent): HtmlContent {
  const category = toxicity.verbatimTerm === null ? term?.socClass : term?.term;
  return [html`<b>${displayTerm}</b>`, renderSecondaryLine(category ?? null), renderSyncTag(toxicity)];
}

function renderDates(
  { onsetDate, resolvedDate, outcome }: Toxicity,
  transplantDate: string | null,
): HtmlContent {
  const isFatal = outcome === 'fatal';
  return renderLines([
    ['Onset ', renderDate(onsetDate, transplantDate)],
    resolvedDate && [isFatal ? 'Ended ' : 'Resolved ', renderDate(resolvedDate, transplantDate)],
    resolvedDate === null && !isFatal && 'Ongoing',
  ]);
}

function renderGrades({ toxicity, scores, latestGrade }: AdverseEvent, members: Member[]): HtmlContent {
  const authorIds = new Set(scores.map(({ createdBy }) => createdBy));
  const authorNames = [...authorIds].map((userId) => getMemberName(members, userId));
  return [
    sortOldestFirst(scores, ({ assessedOn }) => assessedOn).map(renderScore),
    latestGrade === null && isActive(toxicity) && formatGrade(null),
    authorNames.length > 0 && renderSecondaryLine(`By ${formatList(authorNames)}`),
  ];
}

function renderScore(score: ScoreEntry): Html {
  const badge = renderBadge(formatGrade(score.grade), isActive(score) ? score.grade : null);
  return html`<div class="score ${!isActive(score) && 'struck'}">
    ${badge} ${formatDate(score.assessedOn)}${renderSyncTag(score)}
  </div>`;
}

function renderAssessment({
  attribution,
  expectedness,
  actionTaken,
  outcome,
  presentAtBaseline,
}: Toxicity): HtmlContent {
  return renderLines([
    `Attribution: ${ATTRIBUTION_LABELS[attribution]}`,
    actionTaken && `Action: ${ACTION_TAKEN_LABELS[actionTaken]}`,
    outcome && `Outcome: ${OUTCOME_LABELS[outcome]}`,
    expectedness && EXPECTEDNESS_LABELS[expectedness],
    presentAtBaseline && 'Present at baseline',
  ]);
}
