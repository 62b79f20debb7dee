import { existsSync } from 'node:fs';

import { type Row, Workbook, type Worksheet } from 'exceljs';

export interface GradeTable {
  /** The CTCAE version in the sheet's name or headers, if they name one. */
  version: string | undefined;
  rows: { code: string; gradeDefs: string[] }[];
}

const CODE_HEADER_PATTERN = /^MedDRA.*Code$/;
const GRADE_HEADERS = ['Grade 1', 'Grade 2', 'Grade 3', 'Grade 4', 'Grade 5'];
const VERSION_PATTERN = /CTCAE[ _]v?(\d+\.\d+)/;
const UNDEFINED_GRADE_TEXT = '-';

/** Collapses whitespace but keeps line breaks, which separate adult from pediatric criteria. */
function readCellTexts(row: Row): string[] {
  return Array.from({ length: row.cellCount }, (_, columnIndex) => {
    const { text } = row.getCell(columnIndex + 1);
    return text.trim().replace(/\s+/g, (whitespace) => (whitespace.includes('\n') ? '\n' : ' '));
  });
}

function isGradeSheet(sheet: Worksheet): boolean {
  // This sheet has the same columns, with the previous version's deleted text still in its cells.
  if (sheet.name.includes('Tracked Changes')) return false;
  const headers = readCellTexts(sheet.getRow(1));
  return GRADE_HEADERS.every((header) => headers.includes(header));
}

async function loadWorkbook(workbookPath: string): Promise<Workbook> {
  if (!existsSync(workbookPath)) throw new Error(`${workbookPath} does not exist.`);
  try {
    return await new Workbook().xlsx.readFile(workbookPath);
  } catch (cause) {
    throw new Error(`${workbookPath} is not a readable .xlsx workbook.`, { cause });
  }
}

export async function readGradeTable(workbookPath: string): Promise<GradeTable> {
  const sheet = (await loadWorkbook(workbookPath)).worksheets.find(isGradeSheet);
  if (!sheet) throw new Error(`${workbookPath} has no sheet with the columns "Grade 1" to "Grade 5".`);

  const [headers = [], ...rows] = (sheet.getRows(1, sheet.rowCount) ?? []).map(readCellTexts);
  const codeIndex = headers.findIndex((header) => CODE_HEADER_PATTERN.test(header));
  const gradeIndexes = GRADE_HEADERS.map((header) => headers.indexOf(header));
  return {
    version: VERSION_PATTERN.exec([sheet.name, ...headers].join(' '))?.[1],
    rows: rows
      .map((cells) => ({
        code: cells[codeIndex] ?? '',
        gradeDefs: gradeIndexes
          .map((columnIndex) => cells[columnIndex] ?? '')
          .map((text) => (text === UNDEFINED_GRADE_TEXT ? '' : text)),
      }))
      .filter((row) => row.code !== ''),
  };
}
