/** Writes the generated files. With `--check`, writes nothing and fails if one of them is stale. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { CTCAE_VERSION, getDefinedGrades, listCtcaeTerms, requiresVerbatimTerm } from '@graftline/clinical';
import openapiTS, { astToString } from 'openapi-typescript';

const GRADES_PATH = 'apps/server/src/graftline/records/ctcae_grades.generated.json';
const OPENAPI_PATH = 'apps/server/openapi.json';
const API_TYPES_PATH = 'apps/mobile/src/api/schema.generated.ts';

const isCheckOnly = parseArgs({ options: { check: { type: 'boolean' } } }).values.check;

function emitFile(path: string, content: string): void {
  if (!isCheckOnly) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is stale. Run \`npm run generate\`.`);
    process.exitCode = 1;
  }
}

/** Builds the server's table of allowed grades, one term a line. */
function buildGradeTable(): string {
  const lines = listCtcaeTerms()
    .map((term) => {
      const rules = { grades: getDefinedGrades(term), requiresVerbatimTerm: requiresVerbatimTerm(term) };
      return `    "${term.code}": ${JSON.stringify(rules)}`;
    })
    .sort();
  return `{\n  "${CTCAE_VERSION}": {\n${lines.join(',\n')}\n  }\n}\n`;
}

async function generateFiles(): Promise<void> {
  emitFile(GRADES_PATH, buildGradeTable());

  const openApiDocument = execFileSync('poetry', ['-C', 'apps/server', 'run', 'graftline', 'openapi'], {
    encoding: 'utf8',
  });
  emitFile(OPENAPI_PATH, openApiDocument);

  const apiTypes = astToString(await openapiTS(openApiDocument, { defaultNonNullable: false }));
  emitFile(API_TYPES_PATH, `// Generated from ${OPENAPI_PATH} by \`npm run generate\`.\n\n${apiTypes}`);
}

void generateFiles();
