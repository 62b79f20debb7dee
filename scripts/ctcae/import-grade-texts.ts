import { readFileSync, writeFileSync } from 'node:fs';

import type { CtcaeTerm } from '@graftline/clinical';

import { type GradeTable, readGradeTable } from './read-grade-table';

interface Catalog {
  version: string;
  definitionSource: string;
  terms: CtcaeTerm[];
}

function replaceGradeTexts(term: CtcaeTerm, table: GradeTable): CtcaeTerm {
  const row = table.rows.find(({ code }) => code === term.code);
  if (!row) throw new Error(`The workbook has no row for ${term.term} (${term.code}).`);
  // The server's table of allowed grades is generated from the catalog, so an import must not change it.
  if (term.gradeDefs.some((text, gradeIndex) => Boolean(text) !== Boolean(row.gradeDefs[gradeIndex]))) {
    throw new Error(`The workbook and the catalog define different grades for ${term.term} (${term.code}).`);
  }
  return { ...term, gradeDefs: row.gradeDefs };
}

/** Writes one term a line, so that a diff shows which terms changed. */
function formatCatalog({ version, definitionSource, terms }: Catalog): string {
  return `{
  "version": "${version}",
  "definitionSource": "${definitionSource}",
  "terms": [
${terms.map((term) => `    ${JSON.stringify(term)}`).join(',\n')}
  ]
}
`;
}

/**
 * Replaces the grade texts in `catalogPath` with those of NCI's workbook and returns the term count.
 * Throws before writing unless the workbook has the catalog's version, terms and defined grades.
 */
export async function importGradeTexts(workbookPath: string, catalogPath: string): Promise<number> {
  const { version, terms }: Catalog = JSON.parse(readFileSync(catalogPath, 'utf8'));
  const table = await readGradeTable(workbookPath);
  if (table.version !== version) {
    throw new Error(`The workbook's CTCAE version is ${table.version ?? 'not stated'}; expected ${version}.`);
  }
  if (table.rows.length !== terms.length) {
    throw new Error(
      `The workbook has ${table.rows.length} rows with a MedDRA code; expected ${terms.length}.`,
    );
  }

  const importedTerms = terms.map((term) => replaceGradeTexts(term, table));
  writeFileSync(catalogPath, formatCatalog({ version, definitionSource: 'nci', terms: importedTerms }));
  return importedTerms.length;
}
