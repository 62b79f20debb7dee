/** `npm run ctcae:import -- <workbook>` replaces the catalog's summaries with NCI's wording. */
import { resolve } from 'node:path';

import { importGradeTexts } from './import-grade-texts';

const CATALOG_PATH = 'packages/clinical/src/ctcae/ctcae-5.0.json';

const [workbookArgument, ...extraArguments] = process.argv.slice(2);
if (!workbookArgument || extraArguments.length > 0) {
  console.error('Usage: npm run ctcae:import -- <workbook.xlsx>');
  process.exit(2);
}

// npm runs scripts in the repository root and passes the caller's directory as INIT_CWD.
const workbookPath = resolve(process.env.INIT_CWD ?? '.', workbookArgument);

importGradeTexts(workbookPath, CATALOG_PATH).then(
  (termCount) => console.log(`Imported NCI's wording for ${termCount} terms. Do not commit ${CATALOG_PATH}.`),
  (error: Error) => {
    console.error(`Nothing was imported. ${error.message}`);
    process.exitCode = 1;
  },
);
