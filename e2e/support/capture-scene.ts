import { expect, type Page } from '@playwright/test';
import axeCore from 'axe-core';

declare const axe: typeof axeCore;

interface Variant {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  /** The system's text size, in percent. */
  textSize?: number;
}

const OUTPUT_DIRECTORY = 'output/screenshots';
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
export const STANDARD_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
// A change of theme renders every screen again, so this order has only two. It ends where the tests start.
const VARIANTS: Variant[] = [
  { ...SMALL_PHONE, colorScheme: 'light' },
  { ...SMALL_PHONE, colorScheme: 'dark' },
  { ...STANDARD_PHONE, colorScheme: 'dark' },
  { ...STANDARD_PHONE, colorScheme: 'light', textSize: 130 },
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

/** Scales every font size and line height. Unlike a phone, it ignores `maxFontSizeMultiplier`. */
async function setTextSize(page: Page, textSize: number): Promise<void> {
  await page.evaluate((percentage) => {
    document.documentElement.style.setProperty('text-size-adjust', percentage);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, `${textSize}%`);
}

/** Resolves to a PNG of the screen in one variant. */
export async function captureVariant(
  page: Page,
  { viewport, insets, colorScheme, textSize = 100 }: Variant,
  path?: string,
): Promise<Buffer> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await setTextSize(page, textSize);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  return page.screenshot({ path });
}

/** Saves the screen in every variant, and fails the test on a serious axe finding. */
export async function captureScene(page: Page, sceneName: string): Promise<void> {
  for (const variant of VARIANTS) {
    const nameParts = [sceneName, variant.viewport.width, variant.colorScheme, variant.textSize];
    await captureVariant(page, variant, `${OUTPUT_DIRECTORY}/${nameParts.filter(Boolean).join('.')}.png`);
  }
  expect.soft(await findSeriousViolations(page), `axe findings in ${sceneName}`).toEqual([]);
}
