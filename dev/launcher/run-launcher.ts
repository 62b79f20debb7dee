import { startBundlers } from './bundlers';
import { exitWithMessage, printStartSummary } from './console-output';
import { checkPortsAreFree } from './prerequisites';

/** Starts a server and both bundlers, and runs until it is interrupted. */
export async function runLauncher(startServer: () => Promise<void>): Promise<void> {
  // A signal's default action skips the 'exit' event, on which startProcess kills each child.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

  try {
    await checkPortsAreFree();
    await startServer();
    await startBundlers();
    printStartSummary();
  } catch (error) {
    exitWithMessage(String(error));
  }
}
