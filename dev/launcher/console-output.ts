import { styleText } from 'node:util';

import { PHONE_BUNDLER_PORT, PREVIEW_PORT } from '../stack/addresses';
import { TEST_LOGINS, TEST_PASSWORD, TEST_RECOVERY_CODE } from '../test-logins';
import { findLanAddress } from './lan-address';

export function createLinePrinter(label: string): (line: string) => void {
  return (line) => console.log(`${styleText('dim', `[${label}]`)} ${line}`);
}

export function printStartSummary(): void {
  console.log(
    [
      '',
      styleText('bold', 'Graftline is running. Ctrl-C stops everything.'),
      `  Browser preview   http://localhost:${PREVIEW_PORT}`,
      `  Phone (Expo Go)   exp://${findLanAddress()}:${PHONE_BUNDLER_PORT}`,
      '',
      ...TEST_LOGINS.map(({ role, email }) => `  ${role.padEnd(18)}${email}`),
      `  Password          ${TEST_PASSWORD}`,
      `  Recovery code     ${TEST_RECOVERY_CODE} (unlocks MRNs and birth dates)`,
      '',
    ].join('\n'),
  );
}

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}
