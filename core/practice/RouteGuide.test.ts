import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { RADIANS_PER_DEGREE } from '../distance/haversine';
import type { Waypoint } from '../model/examRoute';
import type { Coordinate } from '../model/fields';
import { shifted } from '../test/drives';
import { generatedRoutes, routesFromFile, turnsOf } from '../test/routeSets';
import { sampleRoute, scattered, waypointsAt, type Corner } from '../test/routes';
import { driveAlong } from './driveAlong';
import { RouteGuide, type Guidance } from './RouteGuide';
import { RouteLine } from './RouteLine';
import { TripGuide } from './TripGuide';

const LOOP = sampleRoute().waypoints;
const EIGHT = waypointsAt(
  [0, 0, 'Go'],
  [500, 0, 'Cross'],
  [900, 0, 'A'],
  [900, 400, 'B'],
  [500, 400, 'C'],
  [500, 0, 'Cross again'],
  [500, -500, 'End'],
);
const THERE_AND_BACK = waypointsAt(
  [0, 0, 'Go'],
  [400, 0, 'Out'],
  [800, 0, 'Turn'],
  [800, 6],
  [400, 6, 'Back'],
  [0, 6, 'End'],
);
const TWO_LAPS = [
  ...LOOP,
  ...LOOP.slice(1).map((point) => ({
    ...point,
    instruction: point.instruction && `${point.instruction} again`,
  })),
];

const cardOf = (guidance: Guidance) =>
  guidance.state === 'guiding' ? guidance.next.instruction : guidance.state;

/** What the card showed, from before the first position, with repeats left out. */
function cardsShown(route: readonly Waypoint[], positions: readonly Coordinate[]): string[] {
  const guide = new RouteGuide(route);
  const card = () => cardOf(guide.guidance());
  const cards = [card()];
  for (const position of positions) {
    guide.add(position);
    if (card() !== cards.at(-1)) cards.push(card());
  }
  return cards;
}

const everyCard = (route: readonly Waypoint[]) => [
  ...route.map((point) => point.instruction).filter(Boolean),
  'finished',
];
const drive = (...corners: Corner[]) => driveAlong(waypointsAt(...corners));

function guidanceAfter(route: readonly Waypoint[], positions: readonly Coordinate[]) {
  const guide = new RouteGuide(route);
  positions.forEach((position) => guide.add(position));
  return guide.guidance();
}

function expectEveryCardOnce(route: readonly Waypoint[]) {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.integer({ min: 3, max: 25 }),
      fc.integer({ min: 0, max: 15 }),
      (seed, speedMs, noiseM) => {
        expect(cardsShown(route, scattered(driveAlong(route, speedMs), noiseM, seed))).toEqual(
          everyCard(route),
        );
      },
    ),
    { seed: 1, numRuns: 100 },
  );
}

function expectApproachIgnored(route: readonly Waypoint[], metres: number) {
  const line = new RouteLine(route);
  const path = [...line.between(line.lengthM - metres, line.lengthM), ...route];
  expect(cardsShown(route, scattered(driveAlong(path), 5, metres)), `from ${metres} m`).toEqual(
    everyCard(route),
  );
}

const instructionsOf = (guidance: Guidance) => [
  'next' in guidance && guidance.next.instruction,
  'current' in guidance && guidance.current?.instruction,
];

/** After the detour, the car is on the line from `beforeM` before the turn until 10 m before it. */
function expectAnnouncedInTime(
  route: readonly Waypoint[],
  detour: readonly Coordinate[],
  turnM: number,
  beforeM: number,
) {
  const line = new RouteLine(route);
  const turn = route.find((_, at) => Math.abs(line.alongOfPoint(at) - turnM) < 1)!;
  const path = [...detour, ...line.between(turnM - beforeM, turnM - 10)];
  const guidance = guidanceAfter(route, scattered(driveAlong(path, 7), 3, beforeM));
  expect(instructionsOf(guidance), `${beforeM} m before ${turnM} m`).toContain(turn.instruction);
}

describe('on the route', () => {
  it('advances within 40 m of a waypoint, and keeps its instruction at hand until the turn is done', () => {
    expect(guidanceAfter(LOOP, drive([0, 0], [859, 0]))).toMatchObject({
      next: { instruction: 'First left' },
      metresToNext: expect.closeTo(41, 0),
      current: null,
    });
    expect(guidanceAfter(LOOP, drive([0, 0], [861, 0]))).toMatchObject({
      next: { instruction: 'Second left' },
      metresToNext: expect.closeTo(639, 0),
      current: { instruction: 'First left' },
    });
    expect(guidanceAfter(LOOP, drive([0, 0], [900, 0], [900, 50]))).toMatchObject({
      current: null,
    });
  });

  it('advances past a waypoint that no fix came near', () => {
    const positions = [...drive([0, 0], [750, 0]), ...waypointsAt([900, 150])];
    expect(guidanceAfter(LOOP, positions)).toMatchObject({
      next: { instruction: 'Second left' },
      metresToNext: expect.closeTo(450, 0),
    });
  });

  it('shows the right card at once after a tunnel with two waypoints in it', () => {
    expect(cardsShown(LOOP, [...drive([0, 0], [750, 0]), ...waypointsAt([600, 600])])).toEqual([
      'Drive off',
      'First left',
      'Third left',
    ]);
  });

  it('follows fixes that lie only on the waypoints', () => {
    expect(cardsShown(LOOP, LOOP)).toEqual(everyCard(LOOP));
  });

  it('shows each of two waypoints that lie 5 m apart', () => {
    const route = waypointsAt([0, 0, 'Go'], [300, 0, 'Stop'], [305, 0, 'Left'], [305, 300, 'End']);
    expect(cardsShown(route, driveAlong(route, 20))).toEqual(everyCard(route));
  });

  it('leads to the end of a route without instructions', () => {
    const route = waypointsAt([0, 0], [300, 0], [300, 300]);
    expect(cardsShown(route, driveAlong(route))).toEqual(['', 'finished']);
  });

  it.each(Object.entries({ LOOP, EIGHT, THERE_AND_BACK, TWO_LAPS }))(
    'shows every card of %s once and in order',
    (_, route) => {
      expectEveryCardOnce(route);
    },
  );

  it('stays at the start of a loop while the car is parked there', () => {
    const parked = scattered(
      Array.from({ length: 600 }, () => drive([0, 0], [1, 0])[0]!),
      20,
      1,
    );
    expect(cardsShown(LOOP, parked)).toEqual(['Drive off', 'First left']);
  });

  it('does not finish a loop whose start is approached along its last stretch', () => {
    expect(cardsShown(LOOP, [...drive([0, 450], [0, 0]), ...driveAlong(LOOP)])).toEqual(
      everyCard(LOOP),
    );
  });

  it.each([450, 700, 1400])('keeps the first card while the start is approached for %i m', (m) =>
    expectApproachIgnored(LOOP, m),
  );

  it('offers the whole lap to a car that joined a loop early in it and drives on', () => {
    const joined = drive([900, 100], [900, 600], [0, 600], [0, 0]);
    expect(cardsShown(LOOP, [...joined, ...driveAlong(LOOP)]).slice(-5)).toEqual(
      everyCard(LOOP).slice(1),
    );
  });

  it('stays finished on the way home', () => {
    expect(
      cardsShown(LOOP, [...driveAlong(LOOP), ...drive([0, 0], [600, 0], [600, -900])]),
    ).toEqual(everyCard(LOOP));
  });
});

describe('off the route', () => {
  it('begins beyond 150 m from the line, and lasts until the car is back on it', () => {
    const leave: Corner[] = [
      [0, 0],
      [400, 0],
    ];
    expect(guidanceAfter(LOOP, drive(...leave, [400, -149])).state).toBe('guiding');
    expect(guidanceAfter(LOOP, drive(...leave, [400, -151])).state).toBe('offRoute');
    expect(guidanceAfter(LOOP, drive(...leave, [400, -200], [400, -60])).state).toBe('offRoute');
    expect(guidanceAfter(LOOP, drive(...leave, [400, -200], [400, -30]))).toMatchObject({
      next: { instruction: 'First left' },
    });
  });

  it('rejoins further on, leaving out the cards in between', () => {
    const cards = cardsShown(LOOP, drive([0, 0], [450, 0], [450, 600], [0, 600], [0, 0]));
    expect(cards).toEqual([
      'Drive off',
      'First left',
      'offRoute',
      'rejoining',
      'Third left',
      'Pull over',
      'finished',
    ]);
  });

  it('rejoins before a missed turn and shows its card again', () => {
    const cards = cardsShown(
      LOOP,
      drive([0, 0], [1200, 0], [1200, -300], [500, -300], [500, 0], [900, 0], [900, 200]),
    );
    expect(cards).toEqual([
      'Drive off',
      'First left',
      'Second left',
      'offRoute',
      'rejoining',
      'First left',
      'Second left',
    ]);
  });

  it('catches up after a short cut that never was off route', () => {
    const cards = cardsShown(LOOP, drive([0, 0], [780, 0], [780, 600], [300, 600]));
    expect(cards).toEqual(['Drive off', 'First left', 'Third left']);
  });

  it('shows no card of a part that the car only crosses, or drives against its direction', () => {
    expect(cardsShown(LOOP, drive([0, 0], [450, 0], [450, 900]))).toEqual([
      'Drive off',
      'First left',
      'offRoute',
      'rejoining',
      'offRoute',
    ]);
    expect(cardsShown(LOOP, drive([0, 0], [450, 0], [450, 600], [850, 600]))).toEqual([
      'Drive off',
      'First left',
      'offRoute',
      'rejoining',
      'wrongWay',
    ]);
  });

  it('announces a turn that lies just after the place of rejoining, before the car is there', () => {
    for (const beforeM of [30, 45, 60, 90]) {
      const detour = waypointsAt([0, 0], [400, 0], [400, 300], [1200, 300], [1200, 600 - beforeM]);
      expectAnnouncedInTime(LOOP, detour, 1500, beforeM);
    }
  });

  it('never announces a turn that the car has already taken', () => {
    const guide = new RouteGuide(LOOP);
    for (const position of drive(
      [0, 0],
      [400, 0],
      [400, 900],
      [890, 900],
      [890, 600],
      [700, 600],
    )) {
      guide.add(position);
      expect(instructionsOf(guide.guidance())).not.toContain('Second left');
    }
  });

  it('rejoins the lap that the car is on', () => {
    const detour = drive([0, 0], [450, 0], [450, 600], [200, 600]);
    expect(guidanceAfter(TWO_LAPS, detour)).toMatchObject({ next: { instruction: 'Third left' } });
    expect(guidanceAfter(TWO_LAPS, [...driveAlong(LOOP), ...detour])).toMatchObject({
      next: { instruction: 'Third left again' },
    });
  });

  it('is joined in the middle by a car that never came to the start', () => {
    expect(cardsShown(LOOP, drive([1300, 200], [900, 200], [900, 400]))).toEqual([
      'Drive off',
      'offRoute',
      'Drive off',
      'Second left',
    ]);
  });

  it('starts over when an early wrong turn leads back to the start along the last stretch', () => {
    const cards = cardsShown(LOOP, [
      ...drive([0, 0], [300, 0], [300, 300], [0, 300], [0, 0]),
      ...driveAlong(LOOP),
    ]);
    expect(cards.slice(-5)).toEqual(everyCard(LOOP).slice(1));
  });
});

describe('the wrong way', () => {
  it('is named after turning round, until the car has turned again', () => {
    expect(cardsShown(LOOP, drive([0, 0], [900, 0], [900, 400], [900, 100], [900, 600]))).toEqual([
      'Drive off',
      'First left',
      'Second left',
      'wrongWay',
      'rejoining',
      'Second left',
      'Third left',
    ]);
  });

  it('is named on a loop that is begun backwards', () => {
    expect(cardsShown(LOOP, drive([0, 0], [0, 300])).at(-1)).toBe('wrongWay');
  });

  it('is not named on the way to the start, or where the route itself comes back', () => {
    expect(cardsShown(LOOP, drive([900, 400], [900, 100]))).toEqual(['Drive off']);
    const turnsEarly = drive([0, 0], [600, 0], [600, 6], [0, 6]);
    expect(cardsShown(THERE_AND_BACK, turnsEarly)).not.toContain('wrongWay');
  });
});

describe.each([...generatedRoutes(3), ...routesFromFile()])('$id', ({ waypoints }) => {
  const line = new RouteLine(waypoints);

  it('keeps its first card on any approach along its second half', () => {
    for (let metres = 100; metres < line.lengthM / 2; metres += 200)
      expectApproachIgnored(waypoints, metres);
  });

  it('announces each turn in time to a car that rejoins 45 m before it', () => {
    const turns = turnsOf(waypoints).filter(({ along }) => along > 600);
    expect(turns.length).toBeGreaterThan(2);
    for (const { along } of turns) {
      const entry = line.pointAt(along - 45);
      const side = (line.headingAt(along - 45) + 90) * RADIANS_PER_DEGREE;
      const aside = (m: number) => shifted(entry, m * Math.cos(side), m * Math.sin(side));
      const detour = [...line.between(0, along - 400), aside(3000), aside(200)];
      expectAnnouncedInTime(waypoints, detour, along, 45);
    }
  });

  it('says "wrong way" within 250 m of turning round, wherever that is', () => {
    for (let along = 400; along < line.lengthM - 200; along += 200) {
      const path = [...line.between(0, along), ...line.between(along - 250, along).reverse()];
      const positions = scattered(driveAlong(path), 5, along);
      expect(guidanceAfter(waypoints, positions).state, `at ${along} m`).toBe('wrongWay');
    }
  });
});

const routes = routesFromFile();

describe.runIf(routes.length > 0)('the routes in EXAM_ROUTES_FILE', () => {
  it.each(routes)('$id shows every card once and in order', ({ waypoints }) =>
    expectEveryCardOnce(waypoints),
  );

  it.each(routes)(
    '$id does so too behind the distance rule, with jumps among the fixes',
    ({ waypoints }) => {
      for (let seed = 0; seed < 20; seed++) {
        const fixes = scattered(driveAlong(waypoints), seed / 2, seed).map((fix, at) =>
          at % 50 === 49 ? shifted(fix, 400, 0) : fix,
        );
        const guide = new TripGuide(waypoints);
        const cards = Array.from({ length: fixes.length + 1 }, (_, count) =>
          cardOf(guide.after(fixes, count)),
        );
        expect(cards.filter((card, at) => card !== cards[at - 1])).toEqual(everyCard(waypoints));
      }
    },
  );

  it.each(routes)(
    '$id is rejoined after a detour, wherever that begins and ends',
    ({ waypoints }) => {
      const line = new RouteLine(waypoints);
      const index = fc.integer({ min: 1, max: waypoints.length - 5 });
      fc.assert(
        fc.property(
          index,
          index,
          fc.integer({ min: 0, max: 359 }),
          fc.nat(),
          (leave, rejoin, degrees, seed) => {
            const heading = (degrees * Math.PI) / 180;
            const away = shifted(
              waypoints[leave]!,
              4000 * Math.cos(heading),
              4000 * Math.sin(heading),
            );
            // A detour through the finish does finish the route.
            fc.pre(
              new RouteLine([waypoints[leave]!, away, waypoints[rejoin]!]).spotsNear(
                waypoints.at(-1)!,
                60,
              ).length === 0,
            );
            const path = [...waypoints.slice(0, leave + 1), away, ...waypoints.slice(rejoin)];
            const cards = cardsShown(waypoints, scattered(driveAlong(path), 8, seed));
            // The first 60 m prove that the car has rejoined, and a card goes 40 m before its
            // waypoint.
            const due = everyCard(
              waypoints.filter((_, at) => line.alongOfPoint(at) > line.alongOfPoint(rejoin) + 130),
            );
            expect(cards).toContain('offRoute');
            expect(cards.slice(-due.length)).toEqual(due);
          },
        ),
        { seed: 1, numRuns: 100 },
      );
    },
  );
});
