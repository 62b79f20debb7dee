import { appendFileSync, mkdirSync } from 'node:fs';

const LOG_DIRECTORY = 'output/logs';

/** Returns a function that appends a line to `output/logs/<logName>.log`. */
export function createLogWriter(logName: string): (line: string) => void {
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  return (line) => appendFileSync(`${LOG_DIRECTORY}/${logName}.log`, `${line}\n`);
}
