import { totalKm } from '@logbook/core/distance/total';
import { formatKm } from '@logbook/core/format';
import { LANGUAGES, TEXT_LIMITS } from '@logbook/core/model/fields';
import { MAX_ODOMETER_KM, ROAD_TYPES } from '@logbook/core/model/trip';
import { protocolEntries } from '@logbook/core/protocol/entries';
import { HEIGHTS, PAPER } from '@logbook/core/protocol/sheet';
import { protocolTranslators } from '@logbook/core/protocol/texts';
import { sampleProtocolHtml, variedTrips } from '@logbook/core/test/sampleProtocol';
import { sampleCompanion, sampleProfile, sampleTrip } from '@logbook/core/test/samples';
import type { Browser, Page } from 'playwright-core';
import { getDocumentProxy } from 'unpdf';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { launchChrome } from './support/chrome';
import { pdfPages, printPdf } from './support/pdf';

const POINTS_PER_PIXEL = 0.75;

let browser: Browser;
let page: Page;

beforeAll(async () => {
  browser = await launchChrome();
  page = await browser.newPage();
});
afterAll(() => browser.close());

/**
 * Prints, and checks that the browser made the pages that were planned, with all text inside its
 * cell.
 */
async function print(html: string): Promise<string[]> {
  const pages = await pdfPages(await printPdf(page, html));
  const heights = await page
    .locator('section')
    .evaluateAll((sections) =>
      sections.map(
        (section) =>
          section.getBoundingClientRect().bottom -
          section.firstElementChild!.getBoundingClientRect().top,
      ),
    );
  const overflowing = await page
    .locator('header, th, td')
    .evaluateAll((boxes) =>
      boxes.filter((box) => box.scrollWidth > box.clientWidth).map((box) => box.textContent),
    );
  expect(pages).toHaveLength(heights.length);
  expect(Math.max(...heights) * POINTS_PER_PIXEL).toBeLessThanOrEqual(HEIGHTS.content + 2);
  expect(overflowing).toEqual([]);
  return pages;
}

it('is A4 landscape', async () => {
  const pdf = await getDocumentProxy(
    new Uint8Array(await printPdf(page, sampleProtocolHtml(variedTrips(3), 'de'))),
  );
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  expect([Math.round(width), Math.round(height)]).toEqual([PAPER.width, PAPER.height]);
});

it.each(LANGUAGES)(
  'gives every page of 150 trips its heads, its number and its km carried forward, in %s',
  async (language) => {
    const t = protocolTranslators[language];
    const trips = variedTrips(150);
    const pages = await print(sampleProtocolHtml(trips, language));
    expect(pages.length).toBeGreaterThan(5);
    pages.forEach((text, index) => {
      expect(text).toContain(t('sheet.page', { page: index + 1, pages: pages.length }));
      expect(text).toContain(t('column.learnerSignature'));
      expect(text).toContain('Test Learner');
      expect(text.includes(t('sheet.schoolSignature'))).toBe(index === pages.length - 1);
    });
    const rowCounts = pages.map((text) => text.match(/\d\d:00–\d\d:00/g)!.length);
    pages.forEach((text, index) => {
      const before = trips.slice(
        0,
        rowCounts.slice(0, index).reduce((sum, rows) => sum + rows, 0),
      );
      expect(text).toContain(
        `${t('sheet.carried')} ${formatKm(totalKm(before), language)} ${before.length + 1} `,
      );
    });
    expect(pages.join(' ').match(/\d\d:00–\d\d:00/g)).toHaveLength(150);
    expect(pages.at(-1)).toContain(`${t('sheet.total')} ${formatKm(totalKm(trips), language)}`);
  },
);

it.each(['W', 'WWWWWWW ', 'Öß-', 'Mag.a Šimić-Müller ', 'щ'])(
  'prints the longest texts of "%s" whole',
  async (unit) => {
    const longest = (limit: number) => unit.repeat(limit).slice(0, limit).trim();
    const [place, name] = [longest(TEXT_LIMITS.place), longest(TEXT_LIMITS.name)];
    const texts = {
      startPlace: place,
      via: place,
      endPlace: place,
      plate: longest(TEXT_LIMITS.plate),
      conditions: name,
      note: longest(TEXT_LIMITS.note),
    };
    const figures = { odometerTo: MAX_ODOMETER_KM, distanceKm: 1500 };
    const trips = variedTrips(12).map((trip) => ({
      ...trip,
      ...texts,
      ...figures,
      roadTypes: [...ROAD_TYPES],
    }));
    const people = {
      profile: sampleProfile({ displayName: name }),
      companions: [sampleCompanion({ name })],
    };
    const range = protocolEntries(trips, { from: '2026-02-03', to: '' });
    const printed = (await print(sampleProtocolHtml(trips, 'de', { ...range, ...people })))
      .join('')
      .replaceAll(' ', '');
    expect(printed.split(`${place}–${place}–${place}`.replaceAll(' ', ''))).toHaveLength(
      range.entries.length + 1,
    );
    expect(printed).toContain('Gesamtkm18.000,0');
  },
);

it('leaves 29 by 10 mm free for each signature, under a name of any length', async () => {
  const companions = [sampleCompanion({ name: 'Mag. Maximiliane Schwarzenberger-Oberhuber' })];
  const [text] = await print(sampleProtocolHtml([sampleTrip()], 'de', { companions }));
  expect(text).toContain('Maximiliane Schwarzenberger- Oberhuber');
  const [width, height] = await page.locator('td.companionSignature').evaluate((cell) => {
    const name = document.createRange();
    name.selectNodeContents(cell);
    const box = cell.getBoundingClientRect();
    return [box.width, box.bottom - name.getBoundingClientRect().bottom].map(
      (px) => (px / 96) * 25.4,
    );
  });
  expect(width).toBeGreaterThan(29);
  expect(height).toBeGreaterThan(10);
});

it('prints markup as text, and leaves notes out', async () => {
  const trip = sampleTrip({
    startPlace: '<b>A&amp;B',
    endPlace: '<!--',
    plate: '</td>',
    conditions: '<img src=x>',
    note: 'Private',
  });
  const people = {
    profile: sampleProfile({ displayName: '<script>%{page}$&' }),
    companions: [sampleCompanion({ name: '<h1>' })],
  };
  const [text] = await print(sampleProtocolHtml([trip], 'en', people));
  for (const typed of ['<b>A&amp;B – <!--', '</td>', '<img src=x>', '<script>%{page}$&', '<h1>'])
    expect(text).toContain(typed);
  expect(text).not.toContain('Private');
});

it('marks a simulated trip in its row and in the total', async () => {
  const [text] = await print(
    sampleProtocolHtml(
      [sampleTrip({ distanceKm: 5, simulated: true }), sampleTrip({ distanceKm: 10 })],
      'en',
    ),
  );
  expect(text!.match(/SIMULATED/g)).toHaveLength(1);
  expect(text).toContain('Total km, of which 5.0 simulated 15.0');
});
