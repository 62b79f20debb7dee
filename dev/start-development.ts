import { createLinePrinter, exitWithMessage } from './launcher/console-output';
import { checkServerPrerequisites } from './launcher/prerequisites';
import { runLauncher } from './launcher/run-launcher';
import { seedSampleSite } from './seed/sample-site';
import { API_PORT } from './stack/addresses';
import { runQuery } from './stack/database';
import { startServerStack } from './stack/server-stack';

const printMail = createLinePrinter('mail');

async function startSeededServer(): Promise<void> {
  await checkServerPrerequisites();
  const stack = await startServerStack({
    databaseName: process.env.DATABASE_NAME ?? 'graftline_development',
    // A phone reaches the API over the local network.
    host: '0.0.0.0',
    port: API_PORT,
    onOutputLine: createLinePrinter('server'),
    onMail: ({ recipients, subject, text }) => printMail(`To ${recipients.join(', ')}: ${subject}\n${text}`),
  });
  void stack.api.exitCode.then((exitCode) => exitWithMessage(`The API exited with code ${exitCode}.`));

  const users = await runQuery(stack.databaseUrl, 'SELECT id FROM users LIMIT 1');
  if (users.length === 0) await seedSampleSite(stack);
}

void runLauncher(startSeededServer);
