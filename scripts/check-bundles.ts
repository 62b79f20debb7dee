/** Exports the iOS and Android bundles, and fails if either holds a module from dev/ or a test login. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { EXPO_ENVIRONMENT } from '../dev/launcher/bundlers';
import { TEST_LOGINS, TEST_PASSWORD, TEST_RECOVERY_CODE } from '../dev/test-logins';

const BUNDLE_DIRECTORY = 'apps/mobile/dist/_expo/static/js';
const TEST_CREDENTIALS = [TEST_PASSWORD, TEST_RECOVERY_CODE, ...TEST_LOGINS.map((login) => login.email)];

function readExportedFile(platform: string, extension: string): Buffer {
  const directory = join(BUNDLE_DIRECTORY, platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  if (fileName === undefined) throw new Error(`${directory} has no ${extension} file`);
  return readFileSync(join(directory, fileName));
}

function checkBundle(platform: string): void {
  const bytecode = readExportedFile(platform, '.hbc');
  const { sources }: { sources: string[] } = JSON.parse(readExportedFile(platform, '.map').toString());
  const findings = [
    ...sources.filter((source) => /^\/?(dev|e2e|benchmarks)\//.test(source)),
    ...TEST_CREDENTIALS.filter((credential) => bytecode.includes(credential)),
  ];
  // Without this check, a change in the source map's path format would make the filter above pass vacuously.
  if (!sources.includes('/apps/mobile/index.tsx'))
    throw new Error(`The ${platform} source map lacks /apps/mobile/index.tsx`);
  if (findings.length > 0) throw new Error(`The ${platform} bundle contains ${findings.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, and no test login`);
}

execFileSync('expo', ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'], {
  cwd: 'apps/mobile',
  env: { ...process.env, ...EXPO_ENVIRONMENT },
  stdio: 'inherit',
});
checkBundle('ios');
checkBundle('android');
