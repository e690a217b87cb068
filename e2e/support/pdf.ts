import type { Page } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

import { pressButton } from './actions';

/** Presses Export PDF, in English, and prints the document that the share sheet offers. */
export async function exportPdf(page: Page): Promise<Buffer> {
  await pressButton(page, 'Export PDF');
  const popup = page.waitForEvent('popup');
  await page
    .getByRole('dialog', { name: 'Share sheet' })
    .getByRole('link', { name: /\.pdf$/ })
    .click();
  const documentPage = await popup;
  await documentPage.waitForLoadState();
  return documentPage.pdf({ preferCSSPageSize: true });
}

/** Returns the text with single spaces between words, and the link targets of the first page. */
export async function parsePdf(file: Buffer): Promise<{ text: string; links: string[] }> {
  const document = await getDocumentProxy(new Uint8Array(file));
  const { text } = await extractText(document, { mergePages: true });
  // unpdf's extractLinks omits the targets whose scheme is not a web one.
  const annotations = (await (await document.getPage(1)).getAnnotations()) as {
    unsafeUrl: string;
  }[];
  const links = annotations.map((annotation) => annotation.unsafeUrl);
  return { text, links: [...new Set(links)] };
}
