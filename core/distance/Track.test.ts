import { expect, test } from 'vitest';
import type { Coordinate } from '../model/fields';
import { DRIVE_START, repeated, shifted, simulateDrive } from '../test/drives';
import { HOUR, MINUTE } from '../time/units';
import { metresBetween } from './haversine';
import { MAX_LINE_POINTS, MAX_LINE_SEGMENTS } from './line';
import { Track, trackOf } from './Track';

const place = ({ lat, lon }: Coordinate) => ({ lat, lon });
const pointsOf = (track: Track) => track.line().flatMap(({ points }) => points);
const lengthOf = (points: Coordinate[]) =>
  points.slice(1).reduce((sum, point, index) => sum + metresBetween(points[index]!, point), 0);
const ends = (track: Track) =>
  track.line().map(({ points, bridged }) => [points[0], points.at(-1), bridged]);

test('has no line before the first fix', () => {
  expect(new Track().line()).toEqual([]);
});

test('draws what it counts', () => {
  const { fixes } = simulateDrive([
    [100, 14],
    [10, 6, 9],
    [100, 14],
  ]);
  const track = trackOf(fixes);
  expect(ends(track)).toEqual([[place(fixes[0]!), place(fixes.at(-1)!), false]]);
  expect(lengthOf(pointsOf(track))).toBeCloseTo(track.reading().metres);
});

test('draws a tunnel dashed, also hours later', () => {
  const { fixes } = simulateDrive([[3 * 3600, 20, 0.05]]);
  const [start, entrance, exit, end] = [0, 99, 220, -1].map((index) => place(fixes.at(index)!));
  expect(ends(trackOf(fixes.toSpliced(100, 120)))).toEqual([
    [start, entrance, false],
    [entrance, exit, true],
    [exit, end, false],
  ]);
});

test('draws nothing across a gap that does not count', () => {
  const before = simulateDrive([[600, 20]]).fixes;
  const after = simulateDrive([[600, 20]], {
    startAt: DRIVE_START + HOUR,
    from: shifted(before[0]!, 9000, 0),
  }).fixes;
  expect(ends(trackOf([...before, ...after]))).toEqual(
    [before, after].map((part) => [place(part[0]!), place(part.at(-1)!), false]),
  );
});

test('forgets a bad start and a false stretch', () => {
  const { fixes } = simulateDrive([[300, 20]]);
  const cached = { ...shifted(fixes[0]!, 2000, 0), t: DRIVE_START - 2 * MINUTE };
  const track = trackOf([
    cached,
    ...fixes.map((fix, index) => (index >= 100 && index < 160 ? shifted(fix, 5000, 0) : fix)),
  ]);
  expect(Math.max(...pointsOf(track).map(({ lat }) => Math.abs(lat - fixes[0]!.lat)))).toBeLessThan(
    0.0001,
  );
});

test('keeps every corner of a long drive', () => {
  const { fixes } = simulateDrive(
    repeated(30, [
      [200, 14],
      [6, 5, 15],
      [200, 14],
      [6, 5, -15],
    ]),
  );
  const points = pointsOf(trackOf(fixes));
  for (let corner = 203; corner < fixes.length; corner += 206) {
    expect(Math.min(...points.map((point) => metresBetween(point, fixes[corner]!)))).toBeLessThan(
      20,
    );
  }
});

test('stays bounded through ten hours of bends and tunnels, and close to their length', () => {
  const { fixes } = simulateDrive(
    repeated(60, [
      [300, 22, 0.4],
      [300, 22, -0.4],
    ]),
  );
  const track = new Track();
  fixes.forEach((fix, index) => {
    if (index % 200 < 150) track.add(fix);
    if (index % 7) return;
    const line = track.line();
    if (line.length > MAX_LINE_SEGMENTS || pointsOf(track).length > MAX_LINE_POINTS)
      expect.fail(`too large at fix ${index}`);
  });
  expect(pointsOf(track).at(-1)).toEqual(place(fixes.at(-1)!));
  expect(lengthOf(pointsOf(track)) / track.reading().metres).toBeGreaterThan(0.9);
});

test('draws a slow source as one dashed segment', () => {
  const { fixes } = simulateDrive([[10 * 3600, 20, 0.02]], { fixesPerSecond: 1 / 60 });
  expect(
    trackOf(fixes)
      .line()
      .filter(({ points }) => points.length > 1)
      .map(({ bridged }) => bridged),
  ).toEqual([true]);
});
