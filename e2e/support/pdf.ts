import type { Page } from 'playwright-core';
import { extractText } from 'unpdf';

/** Replaces the print dialog. The returned list gets the HTML of each document that the page prints. */
export async function catchPrinting(page: Page): Promise<string[]> {
  const printed: string[] = [];
  await page.exposeFunction('sendToPrinter', (html: string) => printed.push(html));
  await page.addInitScript(
    'window.print = () => top.sendToPrinter(`<!DOCTYPE html>${document.documentElement.outerHTML}`)',
  );
  return printed;
}

/** Prints HTML as the browser's "Save as PDF" does. */
export async function printPdf(page: Page, html: string): Promise<Buffer> {
  await page.setContent(html);
  return page.pdf({ preferCSSPageSize: true });
}

/** Each page's text, with single spaces for all white space. */
export const pdfPages = async (pdf: Buffer): Promise<string[]> =>
  (await extractText(new Uint8Array(pdf))).text.map((text) => text.replace(/\s+/g, ' '));
