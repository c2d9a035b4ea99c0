import { join } from 'node:path';
import type { Language } from '@logbook/core/model/fields';
import { driveAlong } from '@logbook/core/practice/driveAlong';
import { simulateDrive } from '@logbook/core/test/drives';
import { sampleRoute } from '@logbook/core/test/routes';
import { sampleCompanion, sampleTrip } from '@logbook/core/test/samples';
import { DAY, MINUTE } from '@logbook/core/time/units';
import { expect, test } from 'vitest';
import { upsertExamRoutes } from '../server/src/examRoutes/store';
import { translators, type AppTextKey } from '../src/i18n';
import { seedAccount, signIn, signUpToOnboarding } from './support/account';
import { installGps } from './support/gps';
import { enlargeText, layoutFaults, restoreText } from './support/layout';
import { shown, tap, tripRows } from './support/page';
import { runProduct } from './support/product';
import { seriousViolations } from './support/seriousViolations';

const product = runProduct();
const LARGE_TEXT = 1.6;
const ROUTE = sampleRoute();
const WINDING = simulateDrive([
  [90, 13],
  [10, 6, 9],
  [120, 20, -0.8],
  [100, 22, 1.2],
  [90, 22],
  [120, 18, -1],
]).fixes;

const WITH_A_BUS = simulateDrive([
  [150, 12, 0.4],
  [60, 0],
  [300, 1.3, -0.2],
  [60, 0],
  [120, 12, -0.5],
]).fixes;

const companions = [
  sampleCompanion({ name: 'Mama' }),
  sampleCompanion({ id: 'long', name: 'Companion With-A-Very-Long-Double-Name' }),
];
const trips = [1200, 42.5, 8.3, 117.9].map((distanceKm, index) =>
  sampleTrip({
    id: `trip-${index}`,
    distanceKm,
    startAt: Date.UTC(2026, 3, 20, 8) + 6 * index * DAY,
    companionId: companions[index % 2]!.id,
  }),
);

const LOOKS = [
  ['de', 'dark'],
  ['de', 'light'],
  ['en', 'dark'],
  ['en', 'light'],
] as const;

async function phoneWith(language: Language, colorScheme: 'dark' | 'light') {
  const page = await product.newPhone({
    locale: language === 'de' ? 'de-AT' : 'en-GB',
    colorScheme,
  });
  const t = translators[language];
  const problems: string[] = [];
  let seen = 0;

  /**
   * Checks the screen once it shows that text. With SCREENSHOTS set to a folder, it keeps pictures
   * too.
   */
  async function inspect(name: string, text: AppTextKey) {
    await shown(page, t(text)).first().waitFor();
    // Dialogs fade in, and a half-faded one has too little contrast.
    await page.waitForTimeout(400);
    const picture = (size: string) =>
      process.env.SCREENSHOTS &&
      page.screenshot({
        path: join(
          process.env.SCREENSHOTS,
          `${language}-${colorScheme}-${size}`,
          `${String(seen).padStart(2, '0')}-${name}.png`,
        ),
      });
    seen++;
    const found = [...(await seriousViolations(page)), ...(await layoutFaults(page))];
    await picture('normal');
    await enlargeText(page, LARGE_TEXT);
    found.push(...(await layoutFaults(page)).map((fault) => `large text, ${fault}`));
    await picture('large');
    await restoreText(page);
    problems.push(...found.map((problem) => `${name}: ${problem}`));
  }

  const press = (key: AppTextKey) => tap(page, t(key));
  return { page, problems, inspect, press, t };
}

test.each(LOOKS)(
  'every screen in %s and %s is whole, translated and accessible',
  { timeout: 400_000 },
  async (language, colorScheme) => {
    const { page, problems, inspect, press, t } = await phoneWith(language, colorScheme);
    const gps = await installGps(page, 'denied');
    await upsertExamRoutes(product.db, [ROUTE]);
    const account = await seedAccount(product.url, { profile: { language }, companions, trips });
    const visit = async (name: string, open: AppTextKey, text: AppTextKey) => {
      await press(open);
      await inspect(name, text);
      await press('common.back');
    };

    await page.goto('/app');
    await inspect('sign-in', 'account.signIn.headline');
    await signIn(page, account);
    await page.getByTestId('trip-row').first().waitFor();
    await inspect('home', 'home.startTrip');
    await visit('manual-trip', 'home.addManually', 'tripForm.startTime');
    await visit('export', 'home.export', 'protocol.create');
    await press('home.settings');
    await inspect('settings', 'settings.licences');
    await visit('security', 'security.title', 'security.devices.current');
    await visit('replay', 'liveTrip.replay.title', 'liveTrip.replay.intro');
    await press('common.back');
    await page.getByTestId('next-deadline').click();
    await inspect('deadlines', 'deadlines.add');
    await page.getByTestId('deadline-trainingDrive1000').click();
    await inspect('deadline', 'deadlines.trainingHint');
    await press('common.back');
    await press('common.back');

    await press('home.startTrip');
    await inspect('refused', 'liveTrip.access.refused.title');
    await gps.setPermission('granted');
    await inspect('start', 'liveTrip.access.browserOnly');
    await press('liveTrip.start');
    await gps.drive([...WINDING.slice(0, 330), ...WINDING.slice(400)]);
    await inspect('live', 'liveTrip.stop');
    await gps.pass(11 * MINUTE);
    await inspect('standstill', 'liveTrip.standstill.title');
    await press('common.back');
    await inspect('home-running', 'home.backToTrip');
    await press('liveTrip.standstill.end');
    await inspect('summary', 'liveTrip.summary.title');
    await press('stretches.adjust');
    await press('liveTrip.summary.discard');
    await inspect('dialog', 'liveTrip.summary.discardTitle');
    await press('common.cancel');
    await inspect('move-end', 'stretches.adjustHint');
    await press('common.save');

    await press('home.allTrips');
    await tripRows(page).nth(4).waitFor();
    await inspect('history', 'history.title');
    await tripRows(page).first().click();
    await inspect('trip', 'diagnostics.title');
    await press('diagnostics.title');
    await shown(page, t('diagnostics.shareHint')).scrollIntoViewIfNeeded();
    await inspect('recording-details', 'diagnostics.share');
    await visit('edit-trip', 'history.detail.edit', 'tripForm.distanceMeasured');
    await press('ownRoutes.saveAs');
    await inspect('new-route', 'ownRoutes.pickHowTo');
    await press('ownRoutes.next');
    await press('ownRoutes.another');
    await inspect('route-editor', 'ownRoutes.add');
    await press('common.save');
    await visit('report-route', 'ownRoutes.report.action', 'ownRoutes.report.cutTitle');

    await page.goto('/app/drive');
    await press('liveTrip.start');
    await gps.drive(WITH_A_BUS, { anew: true });
    await inspect('live-question', 'stretches.question.awayFromCar.title');
    await press('liveTrip.stop');
    await inspect('summary-question', 'stretches.answerFirst');
    await page.getByTestId('stretch').last().scrollIntoViewIfNeeded();
    await inspect('stretches', 'stretches.title');
    await press('stretches.question.awayFromCar.no');
    await press('liveTrip.summary.keepDriving');
    await shown(page, t('liveTrip.stop')).waitFor();
    await gps.pass(31 * MINUTE);
    await shown(page, t('liveTrip.standstill.title')).waitFor();
    await gps.pass(MINUTE);
    await inspect('saved-itself', 'stretches.review.open');
    await press('stretches.review.open');
    await inspect('review', 'stretches.review.hint');
    await press('stretches.review.confirm');
    await shown(page, t('liveTrip.howTo')).waitFor();

    await page.goto('/app/exam-routes');
    await shown(page, ROUTE.name).waitFor();
    await inspect('exam-routes', 'examRoutes.title');
    await visit('mock-exam', 'examRoutes.mockExam.offer', 'words.mockExam');
    await tap(page, new RegExp(`^${ROUTE.name}`));
    await inspect('practice-start', 'examRoutes.howTo');
    await press('liveTrip.start');
    await gps.drive(driveAlong(ROUTE.waypoints).slice(0, 60), { anew: true });
    await tap(page, t('words.fault.priority'));
    await inspect('practice', 'examRoutes.end');
    await press('examRoutes.end');
    await inspect('practice-summary', 'liveTrip.summary.title');
    await page.goto('/app/nowhere');
    await inspect('not-found', 'common.notFound.title');

    const newcomer = await phoneWith(language, colorScheme);
    await signUpToOnboarding(newcomer.page);
    await newcomer.press('common.save');
    await newcomer.inspect('onboarding', 'account.onboarding.title');
    expect([...problems, ...newcomer.problems]).toEqual([]);
  },
);
