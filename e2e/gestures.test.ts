// @module-tag long
import { sampleTrip } from '@logbook/core/test/samples';
import { simulateDrive } from '@logbook/core/test/drives';
import { expect, test } from 'vitest';
import { startWith } from './support/account';
import { shown, tap, textOf } from './support/page';
import { runProduct } from './support/product';

const product = runProduct();

async function onTrip() {
  const page = await product.newPhone({ hasTouch: true, viewport: { width: 360, height: 520 } });
  const tracks = { 'trip-1': simulateDrive([[400, 12.5]]).fixes };
  await startWith(product, page, { trips: [sampleTrip()], tracks });
  await page.goto('/app/trip/trip-1');
  return page;
}

test('a finger that scrolls from the bar of a track leaves its ends alone', async () => {
  const page = await onTrip();
  await tap(page, 'Save as route');
  const bar = page.getByTestId('range-bar');
  // Waits out the moment in which a second tap is kept from the place of the last.
  await page.waitForTimeout(1000);
  await bar.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  const length = await textOf(page, 'route-length');
  const screen = await page.context().newCDPSession(page);
  async function swipe(right: number, down: number) {
    const { x, y } = (await bar.boundingBox())!;
    for (let step = 0; step <= 20; step++)
      await screen.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: x + 200 + (right * step) / 20, y: y + 24 + (down * step) / 20 }],
      });
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  const before = (await bar.boundingBox())!.y;
  await swipe(10, -120);
  expect(await textOf(page, 'route-length')).toBe(length);
  await expect.poll(async () => (await bar.boundingBox())!.y).toBeLessThan(before);
  // Until the scrolling has come to rest.
  await bar.hover();
  await swipe(-36, 10);
  await expect.poll(() => textOf(page, 'route-length')).toBe('Length: 2.5 km');
});

test('a tap beside a dialog closes it, also after the window has grown', async () => {
  const page = await onTrip();
  await tap(page, 'Delete');
  await shown(page, 'Delete this trip?').waitFor();
  await page.setViewportSize({ width: 360, height: 740 });
  await page.waitForTimeout(500);
  await page.touchscreen.tap(180, 720);
  await shown(page, 'Delete this trip?').waitFor({ state: 'hidden', timeout: 5000 });
});
