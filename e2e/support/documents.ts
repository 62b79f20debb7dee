import type { Locator, Page } from '@playwright/test';
import { extractText } from 'unpdf';

/** A field of the preview's mail composer or share sheet. */
export function getDocumentField(page: Page, label: string): Locator {
  return page
    .getByRole('dialog', { name: /^(Mail composer|Share sheet)$/ })
    .getByLabel(label, { exact: true });
}

/** Resolves to the HTML or CSV in the open mail composer or share sheet, with any byte order mark. */
export function readDocument(page: Page): Promise<string> {
  return page.locator('iframe[title=Document]').evaluate(async (frame: HTMLIFrameElement) => {
    const bytes = await (await fetch(frame.src)).arrayBuffer();
    return new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);
  });
}

/** Prints the open document to a PDF, saved at `path` if one is given. Resolves to the text of each page. */
export async function printDocument(page: Page, path?: string): Promise<string[]> {
  const html = await readDocument(page);
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ path, format: 'Letter' });
  await printPage.close();
  const { text: pageTexts } = await extractText(new Uint8Array(pdf));
  return pageTexts.map((text) => text.replace(/\s+/g, ' '));
}
