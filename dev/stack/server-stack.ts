import { randomBytes } from 'node:crypto';

import { REDIS_URL } from './addresses';
import type { RunningProcess } from './child-process';
import { createDatabase, dropDatabase, getDatabaseUrl } from './database';
import { createLogWriter } from './log-file';
import { startMailCatcher, type CaughtMail, type MailCatcher } from './mail-catcher';
import { findFreePort } from './ports';
import { runServerCommand, startApi, startWorker } from './server-processes';

export const LINK_REQUEST_RECIPIENT = 'integrations@example.org';

interface ServerStackOptions {
  databaseName: string;
  host: string;
  port: number;
  onOutputLine(line: string): void;
  onMail?(mail: CaughtMail): void;
}

/** The real API and worker on a migrated database, with a mail catcher as their SMTP server. */
export interface ServerStack {
  apiUrl: string;
  databaseUrl: string;
  /** The server's settings, for `runServerCommand` and further API processes. */
  environment: Record<string, string>;
  api: RunningProcess;
  mailCatcher: MailCatcher;
  stopStack(): Promise<void>;
}

export async function startServerStack(options: ServerStackOptions): Promise<ServerStack> {
  const { databaseName, host, port, onOutputLine, onMail } = options;
  await createDatabase(databaseName);
  const mailCatcher = await startMailCatcher(onMail);
  const databaseUrl = getDatabaseUrl(databaseName);
  const environment = {
    GRAFTLINE_DATABASE_URL: databaseUrl,
    GRAFTLINE_REDIS_URL: REDIS_URL,
    GRAFTLINE_REDIS_KEY_PREFIX: databaseName,
    GRAFTLINE_SECRET_KEY: 'development-secret-key-that-protects-nothing',
    GRAFTLINE_SMTP_HOST: '127.0.0.1',
    GRAFTLINE_SMTP_PORT: String(mailCatcher.port),
    GRAFTLINE_SMTP_SECURITY: 'none',
    GRAFTLINE_MAIL_FROM: 'graftline@example.org',
    GRAFTLINE_LINK_REQUEST_RECIPIENT: LINK_REQUEST_RECIPIENT,
    PYTHONUNBUFFERED: '1',
  };

  await runServerCommand(['migrate'], environment);
  const worker = startWorker({ environment, onOutputLine });
  const api = await startApi(host, port, { environment, onOutputLine });

  return {
    apiUrl: `http://127.0.0.1:${port}`,
    databaseUrl,
    environment,
    api,
    mailCatcher,
    async stopStack() {
      await Promise.all([api.killProcess(), worker.killProcess()]);
      await mailCatcher.stopCatcher();
    },
  };
}

/** Starts a stack on a free port and a new database, which `stopStack` drops. It logs to `output/logs`. */
export async function startTemporaryStack(): Promise<ServerStack> {
  const databaseName = `graftline_test_${randomBytes(6).toString('hex')}`;
  const stack = await startServerStack({
    databaseName,
    host: '127.0.0.1',
    port: await findFreePort(),
    onOutputLine: createLogWriter(databaseName),
  });
  return {
    ...stack,
    async stopStack() {
      await stack.stopStack();
      await dropDatabase(databaseName);
    },
  };
}
