/** Null is an empty cell, and a boolean is `Y` or `N` as in SDTM. */
export type CsvValue = string | number | boolean | null;

/** The value of each column, by its heading. */
export type CsvColumns<Row> = Record<string, (row: Row, rowIndex: number) => CsvValue>;

/** Without it, Excel reads the file in the system's legacy encoding. */
export const BYTE_ORDER_MARK = '\uFEFF';

// The escapes are the full-width forms of = + - @, which East Asian versions of Excel also evaluate.
const FORMULA_START = /^[\t\r\n]|^\s*[=+\-@\uFF1D\uFF0B\uFF0D\uFF20]/;
// A spreadsheet reads a target trough of 5-10 as 10 May.
const NUMBER_PAIR = /^\d+ ?[-/] ?\d+$/;

/** Formats one RFC 4180 line. Text that a spreadsheet would alter gets a leading apostrophe; a number never does. */
export function formatCsvLine(values: CsvValue[]): string {
  return `${values.map(formatCell).join(',')}\r\n`;
}

/** Formats one line for each of `rows`, each starting with `leadingValues`. */
export function formatCsvRows<Row>(leadingValues: CsvValue[], columns: CsvColumns<Row>, rows: Row[]): string {
  const getters = Object.values(columns);
  return rows
    .map((row, rowIndex) =>
      formatCsvLine([...leadingValues, ...getters.map((getValue) => getValue(row, rowIndex))]),
    )
    .join('');
}

function formatCell(value: CsvValue): string {
  if (value === null || value === '') return '';
  if (typeof value === 'boolean') return value ? 'Y' : 'N';
  if (typeof value === 'number') return String(value);
  const needsApostrophe = FORMULA_START.test(value) || NUMBER_PAIR.test(value);
  return `"${needsApostrophe ? "'" : ''}${value.replaceAll('"', '""')}"`;
}
