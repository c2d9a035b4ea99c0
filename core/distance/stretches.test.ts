import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Fix } from '../model/fix';
import { DRIVE_START, repeated, simulateDrive, type DriveOptions, type Leg } from '../test/drives';
import { seededRuns } from '../test/seededRuns';
import { SECOND } from '../time/units';
import { metresOf, type Break, type Stretch } from './stretches';
import { trackOf } from './Track';

/** 3 km in 155 seconds. */
const ROAD: Leg[] = [
  [5, 10],
  [145, 20],
  [5, 10],
];
const stand = (seconds: number): Leg => [seconds, 0];
const walk = (metres: number, speed = 1.25): Leg => [metres / speed, speed];
const TURN_ROUND: Leg = [6, 0, 30];

const at = (seconds: number) => DRIVE_START + seconds * SECOND;
const fixesOf = (legs: Leg[], options?: DriveOptions) => simulateDrive(legs, options).fixes;
const silent = (fixes: Fix[], from: number, to: number) =>
  fixes.filter(({ t }) => t <= at(from) || t >= at(to));

type Row = [what: string, metres: number][];

function expectRow(stretches: Stretch[], row: Row, allowedM = 60): void {
  expect(stretches.map(({ kind, doubt }) => doubt ?? kind)).toEqual(row.map(([what]) => what));
  row.forEach(([, metres], index) =>
    expect(Math.abs(stretches[index]!.metres - metres)).toBeLessThan(allowedM),
  );
}

const SOURCES: Record<string, (fixes: Fix[]) => Fix[]> = {
  'with a speed': (fixes) => fixes,
  'without a speed': (fixes) => fixes.map((fix) => ({ ...fix, speedMs: null })),
  'with a fix every 5 s': (fixes) =>
    fixes.filter((_, index) => index % 5 === 0).map((fix) => ({ ...fix, speedMs: 0 })),
};

// prettier-ignore
const TRIPS: [name: string, legs: Leg[], row: Row][] = [
  ['a parked car', [stand(600)], []],
  ['red lights', [...ROAD, stand(240), ...ROAD, stand(540), ...ROAD], [['driven', 9000]]],
  ['a walk alone', [walk(1000)], [['onFoot', 1000]]],
  ['a slow walk', [walk(900, 0.9)], [['onFoot', 900]]],
  ['a brisk walk', [walk(960, 1.6)], [['onFoot', 960]]],
  ['a walk to the car', [walk(400), stand(20), ...ROAD], [['onFoot', 400], ['driven', 3000]]],
  ['a halting start to a walk', [...repeated(3, [walk(50), stand(30)]), walk(250), stand(40), ...ROAD],
    [['onFoot', 400], ['driven', 3000]]],
  ['a walk home', [...ROAD, stand(40), walk(600)], [['driven', 3000], ['onFoot', 600]]],
  ['a walk with crossings', [...ROAD, stand(40), walk(200), ...repeated(5, [stand(30), walk(50)])],
    [['driven', 3000], ['onFoot', 450]]],
  ['a walk with a dash across the road', [...ROAD, stand(40), walk(300), stand(30), [10, 4], walk(20), stand(30), walk(300)],
    [['driven', 3000], ['onFoot', 660]]],
  ['a walk to the shops and back', [...ROAD, stand(60), walk(500), TURN_ROUND, stand(300), walk(500), stand(60), ...ROAD],
    [['driven', 3000], ['onFoot', 980], ['driven', 3000]]],
  ['a walk and a train', [...ROAD, stand(60), walk(300), stand(480), ...ROAD, stand(60), ...ROAD],
    [['driven', 3000], ['onFoot', 300], ['awayFromCar', 6000]]],
  ['a bus there and back to the car', [...ROAD, stand(60), walk(300), stand(60), ...ROAD, TURN_ROUND, stand(60), ...ROAD, stand(60), walk(300), stand(60), ...ROAD],
    [['driven', 3000], ['onFoot', 300], ['awayFromCar', 6000], ['onFoot', 300], ['driven', 3000]]],
  ['a stop-and-go jam', [...ROAD, ...repeated(25, [stand(30), [16, 2.5]]), ...ROAD], [['driven', 7000]]],
  ['a jam that averages walking pace', [...ROAD, stand(30), ...repeated(25, [[15, 3], stand(15)]), ...ROAD], [['driven', 7125]]],
  ['a jam at walking pace that clears', [...ROAD, stand(60), walk(500), ...ROAD], [['driven', 6500]]],
  ['slowing to walking pace', [...ROAD, walk(500), stand(60), ...ROAD], [['driven', 6500]]],
  ['a queue that creeps up to a light', [...ROAD, stand(60), walk(125), stand(60), ...ROAD], [['driven', 6125]]],
  ['a crawl at 7 km/h to the destination', [...ROAD, stand(60), [925, 7 / 3.6], stand(60)], [['driven', 4800]]],
  ['a walk to car-park practice', [walk(300), stand(60), ...repeated(10, [[40, 2.5], stand(20)])],
    [['onFoot', 300], ['driven', 1000]]],
];

describe.each(Object.entries(SOURCES))('%s', (_, deliver) => {
  test.each(TRIPS)('splits %s', (_, legs, row) => {
    for (let seed = 1; seed <= seededRuns(3, 30); seed++)
      expectRow(trackOf(deliver(fixesOf(legs, { seed }))).stretches(), row, 80);
  });
});

test('asks about a ride after a few steps from the car and a wait on a platform', () => {
  const fixes = fixesOf([...ROAD, stand(60), walk(125), stand(300), ...ROAD]);
  expectRow(trackOf(fixes).stretches(), [
    ['driven', 3000],
    ['onFoot', 125],
    ['awayFromCar', 3000],
  ]);
});

describe('creeping at walking pace between halts', () => {
  test.each<[string, Leg[], number]>([
    ['once', [stand(30), walk(270, 1.5), stand(30)], 270],
    ['again and again', [...repeated(4, [stand(30), walk(100)]), stand(30)], 400],
  ])('%s is a jam if no halt was long enough to change vehicles', (_, jam, metres) => {
    for (let seed = 1; seed <= seededRuns(3, 30); seed++)
      expectRow(trackOf(fixesOf([...ROAD, ...jam, ...ROAD], { seed })).stretches(), [
        ['driven', 6000 + metres],
      ]);
  });

  test('is a walk if it leads to an underground train', () => {
    const fixes = fixesOf([...ROAD, stand(30), walk(400), stand(200), ...ROAD, ...ROAD]);
    expect(trackOf(silent(fixes, 505, 860)).reading().metres).toBeCloseTo(3000, -2);
  });
});

describe.each(Object.entries(SOURCES))('an underground car park, %s', (_, deliver) => {
  const TO_THE_STREET = [...ROAD, stand(120), walk(200)];

  test('does not turn the way out on foot into driving', () => {
    const fixes = silent(fixesOf([...TO_THE_STREET, walk(400)]), 155, 435);
    expectRow(trackOf(deliver(fixes)).stretches(), [
      ['driven', 3000],
      ['onFoot', 600],
    ]);
  });

  test('raises no question when the car comes out again', () => {
    const errand = [walk(300), TURN_ROUND, stand(300), walk(500), stand(126)];
    const fixes = fixesOf([...TO_THE_STREET, ...errand, ...ROAD]);
    const { metres, doubtfulMetres } = trackOf(
      deliver(silent(silent(fixes, 155, 435), 1221, 1510)),
    ).reading();
    expect(doubtfulMetres).toBe(0);
    // The way from the last position on foot to the first in the car may count.
    expect(Math.abs(metres - 6050)).toBeLessThan(160);
  });
});

describe('a silence', () => {
  test('at walking pace is a jam in a tunnel, and no walk', () => {
    const fixes = fixesOf([...ROAD, stand(60), walk(750), stand(60), ...ROAD]);
    expectRow(trackOf(silent(fixes, 200, 830)).stretches(), [['driven', 6750]]);
  });

  test('of over 30 minutes is doubtful, and the driving after it is not', () => {
    const track = trackOf(silent(fixesOf([...ROAD, [2040, 3], ...ROAD]), 155, 2195));
    expectRow(track.stretches(), [
      ['driven', 3000],
      ['longGap', 6120],
      ['driven', 3000],
    ]);
    expect(track.line(track.stretches()[1])).toMatchObject([{ bridged: true }]);
  });

  test('of over 30 minutes raises no question if the car is still there', () => {
    const fixes = fixesOf([...ROAD, stand(2400), ...ROAD]);
    expectRow(trackOf(silent(fixes, 160, 2560)).stretches(), [['driven', 6000]]);
  });

  test('in a garage does not lose the car', () => {
    const errand = [stand(60), walk(400), TURN_ROUND, walk(400), stand(300)];
    const fixes = fixesOf([...ROAD, ...errand, ...ROAD]);
    expect(trackOf(silent(fixes, 830, 1190)).reading()).toMatchObject({
      metres: expect.closeTo(6000, -2.3),
      doubtfulMetres: 0,
    });
  });
});

describe('a break', () => {
  const threeRoads = fixesOf([...ROAD, stand(45), ...ROAD, stand(45), ...ROAD]);
  const span = (from: number, to: number, doubt: Break['doubt'] = 'stop') => ({
    breaks: [{ startAt: at(from), endAt: at(to), doubt }],
  });

  test('makes the way within it doubtful', () => {
    expectRow(trackOf(threeRoads).stretches(span(180, 380)), [
      ['driven', 3000],
      ['stop', 3000],
      ['driven', 3000],
    ]);
  });

  test('raises no question under 200 m', () => {
    expectRow(trackOf(threeRoads).stretches(span(50, 59)), [['driven', 9000]]);
  });

  test('leaves a walk a walk', () => {
    const track = trackOf(fixesOf([...ROAD, stand(45), walk(600)]));
    expect(track.stretches(span(160, 700))).toEqual(track.stretches());
  });

  test.each([20, 120])('takes the whole of a gap of %i minutes that it ends in', (minutes) => {
    const seconds = minutes * 60;
    const fixes = fixesOf([...ROAD, stand(45), [seconds, 840 / seconds], stand(30)]);
    const track = trackOf(silent(fixes, 200, 200 + seconds));
    expectRow(track.stretches(span(200, 195 + seconds, 'crash')), [
      ['driven', 3000],
      ['crash', 840],
    ]);
  });
});

test('reads the sums of its stretches, and when the driving ended', () => {
  const legs = [...ROAD, stand(60), walk(300), stand(60), ...ROAD];
  const track = trackOf(fixesOf(legs));
  const [driven, onFoot, doubtful] = track.stretches();
  expect(track.reading()).toMatchObject({
    metres: driven!.metres,
    onFootMetres: onFoot!.metres,
    doubtfulMetres: doubtful!.metres,
    lastDrivenAt: at(155),
    lastMovedAt: at(670),
  });
});

test('finds the point that a dragged handle stands on', () => {
  const track = trackOf(fixesOf([[100, 20]], { noiseM: 0 }));
  expect(track.pointAlong(track.length / 2 + 1)!.fix.t).toBe(at(50));
  expect(track.pointAlong(-5)!.fix.t).toBe(at(0));
  expect(track.pointAt(at(5000))!.along).toBeCloseTo(2000);
  expectRow(track.stretches({ startAt: at(10), endAt: at(60) }), [['driven', 1000]], 0.01);
  expect(track.stretches({ startAt: at(60), endAt: at(10) })).toEqual([]);
});

const RUNS = { seed: 11, numRuns: seededRuns(60, 1000) };
const moment = fc.integer({ min: -10, max: 1500 }).map(at);
const anyTrip = fc
  .tuple(fc.constantFrom(...TRIPS), fc.nat())
  .map(([[, legs], seed]) => fixesOf(legs, { seed }));

test('cuts and breaks lose no metre, leave no hole, and each stretch is drawn end to end', () => {
  const aBreak = fc.record({ startAt: moment, endAt: moment, doubt: fc.constant('stop' as const) });
  fc.assert(
    fc.property(anyTrip, fc.array(aBreak, { maxLength: 3 }), moment, (fixes, breaks, cutAt) => {
      const track = trackOf(fixes);
      const row = [
        ...track.stretches({ breaks, endAt: cutAt }),
        ...track.stretches({ breaks, startAt: cutAt }),
      ];
      expect(metresOf(row)).toBeCloseTo(track.length, 6);
      expect(row.slice(1).map(({ startAt }) => startAt)).toEqual(
        row.slice(0, -1).map(({ endAt }) => endAt),
      );
      for (const stretch of row) {
        const points = track.line(stretch).flatMap((segment) => segment.points);
        expect([points[0], points.at(-1)]).toEqual([stretch.from, stretch.to]);
      }
      for (const { kind, metres } of track.stretches({ breaks }))
        if (kind === 'doubtful') expect(metres).toBeGreaterThanOrEqual(200);
    }),
    RUNS,
  );
});

test('driving is never a walk or a question, wherever its fixes end or pause', () => {
  const leg = fc.tuple(
    fc.integer({ min: 5, max: 120 }),
    fc.constantFrom(0, 0, 2.2, 3, 8, 14, 36),
    fc.integer({ min: -2, max: 2 }),
  );
  const drive = fc.array(leg, { minLength: 3, maxLength: 25, size: 'max' });
  const source = fc.constantFrom(...Object.values(SOURCES));
  fc.assert(
    fc.property(drive, source, fc.nat(900), fc.nat(900), (legs, deliver, from, seconds) => {
      const fixes = deliver(silent(fixesOf(legs, { seed: from }), from, from + seconds));
      expect(trackOf(fixes).reading()).toMatchObject({ onFootMetres: 0, doubtfulMetres: 0 });
    }),
    { ...RUNS, numRuns: seededRuns(200, 3000) },
  );
});
