/** Generates the native projects and the production bundles, unless something blocks the release. */
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { getCtcaeDefinitionSource } from '@graftline/clinical';

import { findReleaseBlockers } from './find-release-blockers';

const APP_DIRECTORY = 'apps/mobile';

const apiUrl = process.env.GRAFTLINE_API_URL;
const sentryDsn = process.env.GRAFTLINE_SENTRY_DSN ?? '';

const blockers = findReleaseBlockers({ apiUrl, definitionSource: getCtcaeDefinitionSource() });
if (blockers.length > 0) {
  console.error(blockers.join('\n'));
  process.exit(1);
}

// The native builds evaluate app.config.ts again, outside this shell, and Expo loads this file for them.
writeFileSync(
  `${APP_DIRECTORY}/.env.local`,
  `GRAFTLINE_API_URL=${apiUrl}\nGRAFTLINE_SENTRY_DSN=${sentryDsn}\n`,
);

const commandOptions = { cwd: APP_DIRECTORY, stdio: 'inherit' } as const;
execFileSync('expo', ['prebuild', '--clean', '--no-install'], commandOptions);
execFileSync('expo', ['export', '--clear', '--source-maps'], commandOptions);
