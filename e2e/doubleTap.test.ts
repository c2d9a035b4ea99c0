// @module-tag long
import { sampleTrip } from '@logbook/core/test/samples';
import { DAY } from '@logbook/core/time/units';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { startWith } from './support/account';
import { installGps } from './support/gps';
import { button, shown, tap, tripRows } from './support/page';
import { runProduct } from './support/product';

const product = runProduct();

/** Taps, and again in every frame in which the second half of a double tap could come. */
async function doubleTap(page: Page, name: string): Promise<void> {
  await button(page, name).click({ trial: true });
  const { x, y, width, height } = (await button(page, name).boundingBox())!;
  // In the page, since a busy test runner could not keep two taps close together.
  await page.evaluate(
    async (position) => {
      const until = performance.now() + 300;
      do {
        const click = new MouseEvent('click', { ...position, bubbles: true });
        document.elementFromPoint(position.clientX, position.clientY)!.dispatchEvent(click);
        await new Promise(requestAnimationFrame);
      } while (performance.now() < until);
    },
    { clientX: x + width / 2, clientY: y + height / 2 },
  );
  await page.waitForTimeout(1000);
}

test('the second half of a double tap does not reach the next screen’s button', async () => {
  const page = await product.newPhone();
  const gps = await installGps(page);
  await startWith(product, page);
  const running = [];
  for (const name of ['Start trip', 'Start', 'Stop', 'Keep driving']) {
    await doubleTap(page, name);
    running.push((await gps.isWatched()) && (await button(page, 'Stop').isVisible()));
  }
  expect(running).toEqual([false, true, false, true]);
});

test('a double tap neither answers a dialog nor opens the trip that lies beneath it', async () => {
  const page = await product.newPhone();
  const trips = Array.from({ length: 12 }, (_, day) =>
    sampleTrip({ id: `trip-${day}`, startAt: sampleTrip().startAt + day * DAY }),
  );
  await startWith(product, page, { trips });
  await page.goto('/app/history');
  await tripRows(page).first().click();
  await doubleTap(page, 'Delete');
  await shown(page, 'Delete this trip?').waitFor();
  await doubleTap(page, 'Delete trip');
  expect(new URL(page.url()).pathname).toBe('/app/history');
});

test('a double tap on saving a deadline does not open an empty form', async () => {
  const page = await product.newPhone();
  await startWith(product, page);
  await page.goto('/app/deadlines');
  await tap(page, 'Add deadline');
  await page.getByLabel('Title').fill('First aid course');
  await page.getByLabel('Date', { exact: true }).fill('2040-05-01');
  await doubleTap(page, 'Save');
  expect(await shown(page, 'First aid course').count()).toBe(1);
  expect(new URL(page.url()).search).toBe('');
});
