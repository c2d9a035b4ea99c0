import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import { extractText } from 'unpdf';
import { tap } from './page';

/**
 * Replaces the print dialog. The returned list gets the HTML of each document that the page prints.
 */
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

/**
 * Replaces a page's print dialog by "Save as PDF". The result taps a button and gives each page's
 * text.
 */
export async function attachPrinter(page: Page): Promise<(button: string) => Promise<string[]>> {
  const printed = await catchPrinting(page);
  return async (button) => {
    await tap(page, button);
    while (printed.length === 0) await page.waitForTimeout(20);
    // The server's security policy also rules the frame, and must let its styles through.
    const tableLayout = 'getComputedStyle(document.querySelector("table")).tableLayout';
    assert.equal(await page.frames().at(-1)!.evaluate(tableLayout), 'fixed');
    const printer = await page.context().newPage();
    const pages = await pdfPages(await printPdf(printer, printed.pop()!));
    await printer.close();
    return pages;
  };
}
