import { API_PORT, PHONE_BUNDLER_PORT, PREVIEW_PORT } from '../stack/addresses';
import { startProcess } from '../stack/child-process';
import { waitForPort } from '../stack/ports';
import { createLinePrinter, exitWithMessage } from './console-output';
import { findLanAddress } from './lan-address';

/** Expo needs no account and no connection to its services for this project. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

async function startBundler(
  label: string,
  projectDirectory: string,
  port: number,
  environment: Record<string, string>,
): Promise<void> {
  const bundler = startProcess('expo', ['start', projectDirectory, '--port', String(port)], {
    environment: { ...EXPO_ENVIRONMENT, ...environment },
    onOutputLine: createLinePrinter(label),
  });
  void bundler.exitCode.then((exitCode) =>
    exitWithMessage(`The ${label} bundler exited with code ${exitCode}.`),
  );
  await waitForPort(`the ${label} bundler`, 'localhost', port);
}

export async function startBundlers(): Promise<void> {
  await Promise.all([
    startBundler('phone', 'apps/mobile', PHONE_BUNDLER_PORT, {
      GRAFTLINE_API_URL: `http://${findLanAddress()}:${API_PORT}`,
    }),
    startBundler('preview', 'dev/preview', PREVIEW_PORT, { EXPO_PUBLIC_API_PORT: String(API_PORT) }),
  ]);
}
