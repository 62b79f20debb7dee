import { expect, type Page } from '@playwright/test';
import axeCore from 'axe-core';

declare const axe: typeof axeCore;

interface Variant {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
}

const OUTPUT_DIRECTORY = 'output/screenshots';
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
export const STANDARD_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
// A change of theme renders every screen again, so this order has only two. It ends where the tests start.
const VARIANTS: Variant[] = [
  { ...SMALL_PHONE, colorScheme: 'light' },
  { ...SMALL_PHONE, colorScheme: 'dark' },
  { ...STANDARD_PHONE, colorScheme: 'dark' },
  { ...STANDARD_PHONE, colorScheme: 'light' },
];
const LAYOUT_DELAY_MS = 300;

async function findSeriousViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => typeof axe === 'undefined')) await page.evaluate(axeCore.source);
  const { violations } = await page.evaluate(() => axe.run({ iframes: false, resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** Resolves to a PNG of the screen at one phone size in one theme. */
export async function captureVariant(
  page: Page,
  { viewport, insets, colorScheme }: Variant,
  path?: string,
): Promise<Buffer> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  return page.screenshot({ path });
}

/** Saves the screen at both phone sizes in both themes, and fails the test on a serious axe finding. */
export async function captureScene(page: Page, sceneName: string): Promise<void> {
  for (const variant of VARIANTS) {
    const fileName = `${sceneName}.${variant.viewport.width}.${variant.colorScheme}.png`;
    await captureVariant(page, variant, `${OUTPUT_DIRECTORY}/${fileName}`);
  }
  expect.soft(await findSeriousViolations(page), `axe findings in ${sceneName}`).toEqual([]);
}
