import { sampleTrip } from '@logbook/core/test/samples';
import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { startWith, type Seed } from './support/account';
import { shown, tap, textOf } from './support/page';
import { runProduct } from './support/product';
import { enterTrip, fill } from './support/tripForm';

const product = runProduct();

const open = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true }).click();

/** Home on 1 October 2026, with the clock running. */
async function start(seed?: Seed): Promise<Page> {
  const page = await product.newPhone();
  await page.clock.install({ time: '2026-10-01T10:00:00+02:00' });
  await startWith(product, page, seed);
  return page;
}

it('check 09: changing the birth date moves the earliest exam deadline to the new 17th birthday', async () => {
  const page = await start({ profile: { birthDate: '2010-06-15' } });
  await open(page, 'next-deadline');
  await expect.poll(() => textOf(page, 'deadline-examEarliest')).toContain('15 Jun 2027');

  async function changeBirthDate(date: string): Promise<void> {
    await tap(page, 'Back');
    await tap(page, 'Settings');
    await fill(page, { 'Date of birth': date });
    await tap(page, 'Save');
    await shown(page, 'Your profile is saved.').waitFor();
    await tap(page, 'Back');
    await open(page, 'next-deadline');
  }
  await changeBirthDate('2010-03-20');
  await expect.poll(() => textOf(page, 'deadline-examEarliest')).toContain('20 Mar 2027');

  // Also after the learner has given the deadline a date of their own.
  await open(page, 'deadline-examEarliest');
  await fill(page, { Date: '2027-09-01' });
  await tap(page, 'Save');
  await expect.poll(() => textOf(page, 'deadline-examEarliest')).toContain('1 Sep 2027');
  await shown(page, 'Your profile is saved.').waitFor({ state: 'detached' });
  await changeBirthDate('2010-01-05');
  await expect.poll(() => textOf(page, 'deadline-examEarliest')).toContain('5 Jan 2027');
});

it('check 10: adding 15 km to 890 km brings a reminder about the first training drive', async () => {
  const page = await start({ trips: [sampleTrip({ distanceKm: 890 })] });
  await expect.poll(() => textOf(page, 'next-deadline')).toContain('110.0 km to go');
  await enterTrip(page, { 'Distance in km': '15' });
  await Promise.all([
    shown(page, /^First training drive: Due in 95.0 km/).waitFor(),
    tap(page, 'Save'),
  ]);
});

it('adds a custom deadline, reminds of it in the app, and moves on once it is done', async () => {
  const page = await start();
  await open(page, 'next-deadline');
  await tap(page, 'Add deadline');
  await tap(page, 'Save');
  await expect.poll(() => shown(page, 'Fill in this field.').count()).toBe(2);
  await fill(page, { Title: 'First aid course', Date: '2026-10-08' });
  await tap(page, 'Save');
  await page.getByTestId('deadline-custom').waitFor();
  await tap(page, 'Back');
  await expect
    .poll(() => textOf(page, 'next-deadline'))
    .toMatch(/First aid course\s+8 Oct 2026, in 7 days/);
  await Promise.all([
    shown(page, 'First aid course: 8 Oct 2026, in 7 days').waitFor(),
    page.clock.fastForward('07:00:00'),
  ]);

  await open(page, 'next-deadline');
  await open(page, 'deadline-custom');
  await page.getByRole('radio', { name: 'Done' }).click();
  await tap(page, 'Save');
  await expect.poll(() => textOf(page, 'deadline-custom')).toContain('Done');
  await tap(page, 'Back');
  await expect.poll(() => textOf(page, 'next-deadline')).toContain('First training drive');
});
