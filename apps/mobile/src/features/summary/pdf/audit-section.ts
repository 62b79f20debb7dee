import { formatCount, formatDateTime } from '@graftline/clinical';

import type { AuditRow } from '@/features/documents/audit-rows';
import { html, type Html, type HtmlContent } from '@/features/documents/html/html';
import { renderSection } from '@/features/documents/html/render-document';
import { renderTable, type TableColumn } from '@/features/documents/html/render-table';
import { SECTION_TITLES } from '@/features/summary/summary-sections';

import { renderFreeText, renderLines, renderSecondaryLine, renderSyncTag } from './fragments';
import type { SummaryInput } from './summary-input';

const COLUMNS: TableColumn[] = [
  { heading: 'Time', widthPercent: 27 },
  { heading: 'User', widthPercent: 14 },
  { heading: 'Action', widthPercent: 22 },
  { heading: 'Values' },
];

export function renderAuditSection({ auditRows }: SummaryInput): Html {
  const rows = auditRows.map((row) => ({
    cells: [
      renderTimes(row),
      row.authorName,
      [html`<b>${row.title}</b>`, renderSecondaryLine(row.subject)],
      renderValues(row),
    ],
  }));
  const introduction = `${formatCount(rows.length, 'entry', 'entries')}, in the order that they reached the server`;
  return renderSection(SECTION_TITLES.audit, introduction, renderTable(COLUMNS, rows));
}

function renderTimes(row: AuditRow): HtmlContent {
  const recordedText = formatDateTime(row.recordedAt);
  const syncedText = formatDateTime(row.syncedAt ?? row.recordedAt);
  return [
    recordedText,
    syncedText !== recordedText && renderSecondaryLine(`Synced ${syncedText}`),
    renderSyncTag(row),
  ];
}

function renderValues({ struckText, changes, details, reason, conflictText }: AuditRow): HtmlContent {
  return renderLines([
    struckText && html`<span class="struck">${struckText}</span>`,
    ...changes.map(({ label, oldText, newText }) => html`${label}: ${oldText} → <b>${newText}</b>`),
    ...details.map(renderFreeText),
    reason && `Reason: ${reason}`,
    conflictText,
  ]);
}
