import { spawnSync } from 'node:child_process';

import { API_PORT, MYSQL_URL, PHONE_BUNDLER_PORT, PREVIEW_PORT, REDIS_URL } from '../stack/addresses';
import { runQuery } from '../stack/database';
import { isPortOpen } from '../stack/ports';
import { exitWithMessage } from './console-output';

function checkServerPackages(): void {
  const { error, status } = spawnSync('poetry', [
    '-P',
    'apps/server',
    'run',
    'python',
    '-c',
    'import graftline',
  ]);
  if (error) exitWithMessage('Poetry is not on the PATH. Install Poetry 2: https://python-poetry.org/docs/');
  if (status !== 0) exitWithMessage("The server's packages are missing. Run: poetry -P apps/server install");
}

async function checkMysql(): Promise<void> {
  const remedy = 'Start MySQL, or set MYSQL_URL=mysql://user:password@host:port';
  if (!URL.canParse(MYSQL_URL)) exitWithMessage(`MYSQL_URL is not a URL. ${remedy}`);
  await runQuery(MYSQL_URL, 'SELECT 1').catch((error: Error) =>
    exitWithMessage(`Cannot use MySQL at ${new URL(MYSQL_URL).host} (${error.message}). ${remedy}`),
  );
}

async function checkRedis(): Promise<void> {
  const remedy = 'Start Redis, or set REDIS_URL=redis://host:port';
  if (!URL.canParse(REDIS_URL)) exitWithMessage(`REDIS_URL is not a URL. ${remedy}`);
  const { host, hostname, port } = new URL(REDIS_URL);
  if (!(await isPortOpen(hostname, Number(port || 6379))))
    exitWithMessage(`Cannot reach Redis at ${host}. ${remedy}`);
}

export async function checkServerPrerequisites(): Promise<void> {
  checkServerPackages();
  await checkMysql();
  await checkRedis();
}

export async function checkPortsAreFree(): Promise<void> {
  for (const [variableName, port] of Object.entries({ API_PORT, PHONE_BUNDLER_PORT, PREVIEW_PORT })) {
    if (await isPortOpen('127.0.0.1', port)) {
      exitWithMessage(`Port ${port} is in use. Stop the program that uses it, or set ${variableName}.`);
    }
  }
}
