import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { type CellValue, Workbook } from 'exceljs';

import { importGradeTexts } from './import-grade-texts';

const CATALOG = {
  version: '5.0',
  definitionSource: 'summary',
  terms: [
    { code: '1001', term: 'Cough', socClass: 'Respiratory', gradeDefs: ['Summary', '', 'Summary', '', ''] },
  ],
};
const HEADERS = [
  'MedDRA Code',
  'CTCAE Term',
  'Grade 1  ',
  'Grade 2  ',
  'Grade 3  ',
  'Grade 4  ',
  'Grade 5  ',
];
const SHEET_NAME = 'CTCAE v5.0 Clean Copy';

let directory: string;
let workbookPath: string;
let catalogPath: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'ctcae-import-'));
  workbookPath = join(directory, 'workbook.xlsx');
  catalogPath = join(directory, 'catalog.json');
  writeFileSync(catalogPath, JSON.stringify(CATALOG));
});

afterEach(() => rmSync(directory, { recursive: true }));

function createRow(gradeOneText: CellValue = 'Official one', code = 1001) {
  return [code, 'Cough', gradeOneText, ' -', 'Official <3 & more', ' -', ' -'];
}

async function writeWorkbook(rowsBySheetName: Record<string, CellValue[][]>) {
  const workbook = new Workbook();
  for (const [name, rows] of Object.entries(rowsBySheetName)) workbook.addWorksheet(name).addRows(rows);
  await workbook.xlsx.writeFile(workbookPath);
}

function readCatalog(): typeof CATALOG {
  return JSON.parse(readFileSync(catalogPath, 'utf8'));
}

async function expectRefusal(expectedMessage: string) {
  await expect(importGradeTexts(workbookPath, catalogPath)).rejects.toThrow(expectedMessage);
  expect(readCatalog()).toEqual(CATALOG);
}

test('an import replaces the summaries and sets the definition source to nci', async () => {
  await writeWorkbook({ [SHEET_NAME]: [HEADERS, createRow()] });

  await importGradeTexts(workbookPath, catalogPath);

  expect(readCatalog()).toEqual({
    version: '5.0',
    definitionSource: 'nci',
    terms: [{ ...CATALOG.terms[0], gradeDefs: ['Official one', '', 'Official <3 & more', '', ''] }],
  });
});

test('rich text becomes plain text with single spaces and line breaks', async () => {
  const richText = [{ text: 'Adult: ', font: { bold: true } }, { text: ' one; \n\nChild: two ' }];
  await writeWorkbook({ [SHEET_NAME]: [HEADERS, createRow({ richText })] });

  await importGradeTexts(workbookPath, catalogPath);

  expect(readCatalog().terms[0]!.gradeDefs[0]).toBe('Adult: one;\nChild: two');
});

test('the tracked changes sheet is ignored', async () => {
  await writeWorkbook({
    'CTCAE v5.0 Tracked Changes': [HEADERS, createRow('Deleted text')],
    [SHEET_NAME]: [HEADERS, createRow('Current text')],
  });

  await importGradeTexts(workbookPath, catalogPath);

  expect(readCatalog().terms[0]!.gradeDefs[0]).toBe('Current text');
});

test('a missing file is refused', async () => {
  await expectRefusal(`${workbookPath} does not exist.`);
});

test('a file that is not a workbook is refused', async () => {
  writeFileSync(workbookPath, 'code,term\n');

  await expectRefusal('is not a readable .xlsx workbook');
});

test('a workbook without a grade table is refused', async () => {
  await writeWorkbook({ Budget: [['Item', 'Cost']] });

  await expectRefusal('has no sheet with the columns "Grade 1" to "Grade 5"');
});

test("another version's workbook is refused although its codes match", async () => {
  await writeWorkbook({ 'CTCAE v6.0 Clean Copy': [HEADERS, createRow()] });

  await expectRefusal('CTCAE version is 6.0; expected 5.0');
});

test('another version is recognized by a column header', async () => {
  await writeWorkbook({ Sheet1: [[...HEADERS, 'CTCAE v4.03 Definition'], createRow()] });

  await expectRefusal('CTCAE version is 4.03; expected 5.0');
});

test('a workbook with an extra term is refused', async () => {
  await writeWorkbook({ [SHEET_NAME]: [HEADERS, createRow(), createRow('Official one', 1002)] });

  await expectRefusal('has 2 rows with a MedDRA code; expected 1');
});

test('a workbook that lacks a term is refused', async () => {
  await writeWorkbook({ [SHEET_NAME]: [HEADERS, createRow('Official one', 1002)] });

  await expectRefusal('has no row for Cough (1001)');
});

test('a workbook that defines other grades for a term is refused', async () => {
  await writeWorkbook({ [SHEET_NAME]: [HEADERS, createRow('-')] });

  await expectRefusal('define different grades for Cough (1001)');
});
