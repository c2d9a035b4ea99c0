import { expect, it } from 'vitest';
import { shifted } from '../test/drives';
import { sampleRoute, scattered } from '../test/routes';
import { driveAlong } from './driveAlong';
import { TripGuide } from './TripGuide';

const { waypoints } = sampleRoute();
const fixes = scattered(driveAlong(waypoints), 3, 1);

it('gives the same guidance fix by fix as from all stored fixes at once', () => {
  const live = new TripGuide(waypoints);
  for (let count = 0; count <= fixes.length; count++) {
    expect(live.after(fixes, count)).toEqual(new TripGuide(waypoints).after(fixes.slice(0, count)));
  }
  expect(live.after(fixes).state).toBe('finished');
});

it('is not sent off route by a fix that the distance rule skips', () => {
  const before = fixes.slice(0, 40);
  const inaccurate = { ...shifted(fixes[40]!, -200, 0), t: fixes[50]!.t, accuracyM: 31 };
  const jump = shifted(fixes[40]!, -900, 0);
  for (const bad of [inaccurate, jump]) {
    expect(new TripGuide(waypoints).after([...before, bad])).toMatchObject({
      state: 'guiding',
      next: { instruction: 'First left' },
    });
  }
});
