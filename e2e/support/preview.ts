import { extname, join } from 'node:path';

import type { BrowserContext } from '@playwright/test';

export const PREVIEW_ORIGIN = 'http://localhost:8082';
const EXPORT_DIRECTORY = 'dev/preview/dist';

/** Serves the exported preview from disk, so that the app starts offline as an installed app does. */
export async function servePreview(context: BrowserContext): Promise<void> {
  await context.route(`${PREVIEW_ORIGIN}/**`, (route) => {
    const path = decodeURIComponent(new URL(route.request().url()).pathname);
    return route.fulfill({ path: join(EXPORT_DIRECTORY, extname(path) === '' ? 'index.html' : path) });
  });
}
