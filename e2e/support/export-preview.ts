import { execFileSync } from 'node:child_process';

import { EXPO_ENVIRONMENT } from '../../dev/launcher/bundlers';

/** Bundles the browser preview. Set REUSE_PREVIEW to skip this when only tests have changed. */
export default function exportPreview(): void {
  if (process.env.REUSE_PREVIEW) return;
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: 'dev/preview',
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
}
