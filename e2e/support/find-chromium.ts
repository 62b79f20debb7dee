import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The headless shell opens a context in half the time, having no browser window to draw.
const PROGRAM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => PROGRAM_NAMES.map((name) => join(directory, name)));
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (path === undefined) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}
