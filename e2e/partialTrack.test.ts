// @module-tag long
import { chunkPath } from '@logbook/core/api/sync';
import { expect, test } from 'vitest';
import { Client, sampleChunk, trackedRecord } from '../server/src/test/Client';
import { translators } from '../src/i18n';
import { seedAccount, signIn } from './support/account';
import { shown, tap, tripRows } from './support/page';
import { runProduct } from './support/product';

const product = runProduct();
const POINTS = 3000;

test('a restored trip whose last chunk is missing shows what is there and says so, until the rest arrives', async () => {
  const account = await seedAccount(product.url);
  const recordingPhone = new Client(product.url, account.token);
  const upload = (index: number) =>
    recordingPhone.must('PUT', chunkPath('drive', index), { points: sampleChunk(POINTS, index) });
  await recordingPhone.push(trackedRecord('drive', POINTS));
  await upload(0);

  const page = await product.newPhone();
  await signIn(page, account);
  await tripRows(page).click();
  const notice = shown(page, /^The track is incomplete/);
  const drawnLine = () => page.getByTestId('map-track').filter({ visible: true }).getAttribute('d');
  await notice.waitFor();
  const partialLine = await drawnLine();
  expect(partialLine?.length).toBeGreaterThan(20);

  await upload(1);
  await tap(page, 'Try again');
  await notice.waitFor({ state: 'hidden' });
  expect(await drawnLine()).not.toBe(partialLine);
});

test('a trip that was deleted elsewhere says so when it is opened', async () => {
  const account = await seedAccount(product.url);
  const other = new Client(product.url, account.token);
  await other.upload('drive', 10);
  const page = await product.newPhone();
  await signIn(page, account);
  await tripRows(page).waitFor();
  await page.waitForLoadState('networkidle');
  await other.must('DELETE', '/trips/drive');
  await tripRows(page).click();
  await shown(page, translators.en('history.detail.gone')).waitFor();
});
