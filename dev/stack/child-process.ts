import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface ProcessOptions {
  environment?: Record<string, string>;
  onOutputLine(line: string): void;
}

export interface RunningProcess {
  processId: number | undefined;
  /** Resolves to the exit code, or to null if a signal ended the process. */
  exitCode: Promise<number | null>;
  /** Sends SIGKILL to the process and its children. */
  killProcess(): Promise<void>;
}

/** Starts a process in its own process group, so that its children can be killed with it. */
export function startProcess(command: string, args: string[], options: ProcessOptions): RunningProcess {
  const child = spawn(command, args, {
    env: { ...process.env, ...options.environment },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  for (const stream of [child.stdout, child.stderr]) createInterface(stream).on('line', options.onOutputLine);

  function killGroup(): void {
    const isRunning = child.exitCode === null && child.signalCode === null;
    if (child.pid !== undefined && isRunning) process.kill(-child.pid, 'SIGKILL');
  }
  process.on('exit', killGroup);

  const exitCode = once(child, 'close').then(() => {
    process.off('exit', killGroup);
    return child.exitCode;
  });

  return {
    processId: child.pid,
    exitCode,
    async killProcess() {
      killGroup();
      await exitCode;
    },
  };
}
