import { execFileSync } from 'node:child_process';
import { userInfo } from 'node:os';

import { MYSQL_URL, REDIS_URL } from '../stack/addresses';
import { startProcess, type RunningProcess } from '../stack/child-process';
import { createLogWriter } from '../stack/log-file';
import { waitForPort } from '../stack/ports';
import { startApi } from '../stack/server-processes';

const writeLogLine = createLogWriter('outages');

/** A process that a test can kill and start again, on the same port and files. */
export interface Service {
  killService(): Promise<void>;
  restartService(): Promise<void>;
}

export function startMysqlService(directory: string): Promise<Service> {
  const options = ['--no-defaults', `--user=${userInfo().username}`, `--datadir=${directory}/mysql`];
  execFileSync('mysqld', [...options, '--initialize-insecure'], { stdio: 'pipe' });
  const serverOptions = ['--bind-address=127.0.0.1', '--mysqlx=OFF', `--socket=${directory}/mysql.sock`];
  return startService(() => startListener('mysqld', [...options, ...serverOptions], MYSQL_URL));
}

export function startRedisService(directory: string): Promise<Service> {
  const options = ['--bind', '127.0.0.1', '--save', '', '--dir', directory];
  return startService(() => startListener('redis-server', options, REDIS_URL));
}

export function startApiService(port: number, environment: Record<string, string>): Promise<Service> {
  return startService(() => startApi('127.0.0.1', port, { environment, onOutputLine: writeLogLine }));
}

async function startService(launchProcess: () => Promise<RunningProcess>): Promise<Service> {
  let runningProcess = await launchProcess();
  return {
    killService: () => runningProcess.killProcess(),
    async restartService() {
      runningProcess = await launchProcess();
    },
  };
}

async function startListener(command: string, options: string[], url: string): Promise<RunningProcess> {
  const { hostname, port } = new URL(url);
  const listener = startProcess(command, [...options, '--port', port], { onOutputLine: writeLogLine });
  await waitForPort(command, hostname, Number(port));
  return listener;
}
