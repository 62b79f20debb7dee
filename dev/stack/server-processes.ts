import { execFileSync } from 'node:child_process';
import { dirname, join } from 'node:path';

import { startProcess, type ProcessOptions, type RunningProcess } from './child-process';
import { waitForPort } from './ports';

/** A Python function that returns the FastAPI app: `factory` is `module:function`, in `directory`. */
interface ApiEntry {
  directory: string;
  factory: string;
}

const DEVELOPMENT_ENTRY: ApiEntry = { directory: 'dev/server', factory: 'dev_app:create_dev_app' };

let scriptDirectory: string | undefined;

/** Returns the path of a program in the server's virtual environment, which starts faster than `poetry run`. */
export function getServerProgramPath(programName: string): string {
  scriptDirectory ??= dirname(
    execFileSync('poetry', ['-P', 'apps/server', 'env', 'info', '--executable'], {
      encoding: 'utf8',
      stdio: 'pipe',
    }),
  );
  return join(scriptDirectory, programName);
}

/** Runs `graftline <args>` and returns its output. Rejects, with the output, on a non-zero exit code. */
export async function runServerCommand(args: string[], environment: Record<string, string>): Promise<string> {
  const lines: string[] = [];
  const exitCode = await startProcess(getServerProgramPath('graftline'), args, {
    environment,
    onOutputLine: (line) => lines.push(line),
  }).exitCode;
  const output = lines.join('\n');
  if (exitCode !== 0) throw new Error(`graftline ${args.join(' ')} exited with code ${exitCode}:\n${output}`);
  return output;
}

/** Starts the API through `entry` and waits until it accepts connections. */
export async function startApi(
  host: string,
  port: number,
  options: ProcessOptions,
  entry = DEVELOPMENT_ENTRY,
): Promise<RunningProcess> {
  const api = startProcess(
    getServerProgramPath('uvicorn'),
    [
      entry.factory,
      '--factory',
      `--app-dir=${entry.directory}`,
      `--host=${host}`,
      `--port=${port}`,
      '--no-access-log',
      // With the default of 5 s, a client that was busy meanwhile reuses a connection that is already closed.
      '--timeout-keep-alive=75',
    ],
    options,
  );
  await waitForPort('the API', '127.0.0.1', port);
  return api;
}

export function startWorker(options: ProcessOptions): RunningProcess {
  return startProcess(getServerProgramPath('graftline'), ['worker'], options);
}
