import { splitIntoChunks } from '@/sync/collections';

import { createElementRenderer, html, type Html, type HtmlContent, joinHtml } from './html';

const UNBROKEN_ROW_COUNT = 15;

const renderCell = createElementRenderer('td');
const renderNumericCell = createElementRenderer('td', 'numeric');
const renderNote = createElementRenderer('div', 'note');

export interface TableColumn {
  heading: HtmlContent;
  /** The columns without a width share the rest. */
  widthPercent?: number;
  isNumeric?: boolean;
}

export interface TableRow {
  cells: HtmlContent[];
  /** Crosses out the cells, and not the notes. */
  isStruck?: boolean;
  /** Shown under the cells, from the second column to the last. */
  notes?: HtmlContent[];
}

/**
 * Returns null without rows. A row stays on one page with its notes, unless it is taller than a page. Chromium
 * repeats the headings on each page and WebKit does not, so a cell must be understandable without its heading.
 */
export function renderTable(columns: TableColumn[], rows: TableRow[]): Html | null {
  if (rows.length === 0) return null;
  return html`<table>
    <thead>
      <tr>
        ${columns.map(renderHeading)}
      </tr>
    </thead>
    ${rows.map((row) => renderRow(row, columns))}
  </table>`;
}

/** For cells that do need their headings: a series of short tables, each of which stays on one page. */
export function renderUnbrokenTables(columns: TableColumn[], rows: TableRow[]): Html[] {
  return splitIntoChunks(rows, UNBROKEN_ROW_COUNT).map(
    (chunk) => html`<div class="unbroken">${renderTable(columns, chunk)}</div>`,
  );
}

function renderHeading({ heading, widthPercent, isNumeric = false }: TableColumn): Html {
  const width = widthPercent === undefined ? 'auto' : `${widthPercent}%`;
  return html`<th class="${isNumeric && 'numeric'}" style="width: ${width}">${heading}</th>`;
}

function renderRow({ cells, isStruck = false, notes = [] }: TableRow, columns: TableColumn[]): Html {
  const renderedCells = cells.map((cell, index) =>
    columns[index]?.isNumeric ? renderNumericCell(cell) : renderCell(cell),
  );
  return html`<tbody>
    <tr class="${isStruck && 'struck'}">
      ${joinHtml(renderedCells)}
    </tr>
    ${renderNotes(notes.filter(Boolean), columns.length)}
  </tbody>`;
}

function renderNotes(notes: HtmlContent[], columnCount: number): Html | null {
  if (notes.length === 0) return null;
  return html`<tr class="notes">
    <td></td>
    <td colspan="${columnCount - 1}">${notes.map(renderNote)}</td>
  </tr>`;
}
