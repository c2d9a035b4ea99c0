// @module-tag long
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { simulateDrive } from '@logbook/core/test/drives';
import { writeGpx } from '@logbook/core/traces/writeGpx';
import type { Page } from 'playwright-core';
import { afterAll, expect, test } from 'vitest';
import { signUp } from './support/account';
import { shown, tap, textOf } from './support/page';
import { expectText, runProduct } from './support/product';

const product = runProduct();
const folder = mkdtempSync(join(tmpdir(), 'replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function atReplay(): Promise<Page> {
  const page = await product.newPhone();
  await signUp(page);
  await tap(page, 'Replay a drive');
  await page.getByRole('radio', { name: '300×' }).click();
  return page;
}

async function chooseFile(page: Page, file: string | { name: string; text: string }) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, 'Choose a CSV or GPX file'),
  ]);
  await chooser.setFiles(
    typeof file === 'string'
      ? file
      : { name: file.name, mimeType: 'text/csv', buffer: Buffer.from(file.text) },
  );
}

/**
 * Replays and saves, and returns the km on Live Trip, Home, History and Trip Detail, then on the
 * last three after a reload.
 */
async function kmOnEveryScreen(page: Page): Promise<string[]> {
  await tap(page, 'Start replay');
  await shown(page, /^The replay has finished/).waitFor({ timeout: 90_000 });
  const seen = [await textOf(page, 'live-km')];
  await tap(page, 'Stop');
  await tap(page, 'Save');
  for (const reloading of [false, true]) {
    if (reloading) await page.goto('/app');
    const row = page.getByTestId('trip-row').filter({ visible: true, hasText: 'Simulated' });
    await row.waitFor();
    seen.push(await textOf(page, 'total-km'));
    await tap(page, 'History');
    await shown(page, 'in one trip').waitFor();
    seen.push(await textOf(page, 'total-km'));
    await row.click();
    seen.push(await textOf(page, 'trip-km'));
    await shown(page, 'Tracked · Simulated').waitFor();
  }
  return seen;
}

test('the bundled drive shows 5.0 km everywhere, marked as simulated', async () => {
  expect(await kmOnEveryScreen(await atReplay())).toEqual(Array(7).fill('5.0 km'));
});

test('an unreadable file is named with its cause, and a spreadsheet’s CSV replays', async () => {
  const page = await atReplay();
  await chooseFile(page, { name: 'broken.csv', text: 't,lat,lon\n1778313600000,north,15.6\n' });
  await shown(page, /^broken.csv cannot be read. Row 2: “north”/).waitFor();

  const lines = simulateDrive([[240, 15]]).fixes.map(({ t, lat, lon }) =>
    [lon, lat, t].join(';').replaceAll('.', ','),
  );
  await chooseFile(page, { name: 'drive.csv', text: ['\uFEFFLon;Lat;T', ...lines].join('\r\n') });
  await shown(page, 'drive.csv').waitFor();
  expect(await kmOnEveryScreen(page)).toEqual(Array(7).fill('3.6 km'));
});

test('a replay whose last row is an old fix has its real duration', async () => {
  const page = await atReplay();
  const { fixes } = simulateDrive([[240, 15]]);
  const rows = [...fixes, { ...fixes[0]!, t: fixes[0]!.t - 3_600_000 }];
  const text = ['t,lat,lon', ...rows.map(({ t, lat, lon }) => [t, lat, lon].join())].join('\n');
  await chooseFile(page, { name: 'drive.csv', text });
  await shown(page, 'drive.csv').waitFor();
  await tap(page, 'Start replay');
  await shown(page, /^The replay has finished/).waitFor();
  await tap(page, 'Stop');
  await expectText(page, 'summary-row', /\b4 min\b.*Simulated/s);
  expect(await textOf(page, 'summary-km')).toBe('3.6 km');
});

test('the screen takes taps while it reads 200,000 points, and counts incomplete ones', async () => {
  const page = await atReplay();
  const { fixes } = simulateDrive([[199_999, 15, 0.1]]);
  const file = join(folder, 'long.gpx');
  writeFileSync(file, writeGpx('Long', fixes).replace('</trkseg>', '<trkpt lat="48" lon="15"/>$&'));
  await chooseFile(page, file);
  await page.getByRole('radio', { name: '60×' }).click();
  await page.getByRole('button', { name: 'Start replay', disabled: true }).waitFor();
  await shown(page, 'long.gpx').waitFor({ timeout: 90_000 });
  await shown(page, 'One point without a time or position is skipped.').waitFor();
  await page.getByRole('button', { name: 'Start replay', disabled: false }).waitFor();
});

const { REAL_TRACE_FILE, REAL_TRACE_KM } = process.env;

test.runIf(REAL_TRACE_FILE)('a real recording shows its surveyed length everywhere', async () => {
  const page = await atReplay();
  await chooseFile(page, REAL_TRACE_FILE!);
  await shown(page, /\.(csv|gpx)$/).waitFor();
  const seen = await kmOnEveryScreen(page);
  expect(new Set(seen).size).toBe(1);
  expect(
    Math.abs(Math.round(parseFloat(seen[0]!) * 10) - Math.round(Number(REAL_TRACE_KM) * 10)),
  ).toBeLessThanOrEqual(1);
});
