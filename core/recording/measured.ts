import { isWithin } from '../distance/stretches';
import type { Track } from '../distance/Track';
import type { Coordinate } from '../model/fields';
import type { Fix } from '../model/fix';
import type { RoadType } from '../model/trip';
import { routeOf } from '../places/routeOf';
import { isNightDrive } from '../tripForm/night';
import { roadTypesDriven } from '../tripForm/roadTypes';
import type { Summary } from './summary';

const coordinateOf = (point: Coordinate | null) => point && { lat: point.lat, lon: point.lon };

/** Where the counted stretches led. The summary shows it and Save stores it. */
export function measuredRoute({ stretches, countedSpans }: Summary, track: Track) {
  const counted = stretches.filter(({ counts }) => counts);
  const parkedAt = stretches.length === 0 ? track.reading().start : null;
  const [start, end] = [counted[0]?.from ?? parkedAt, counted.at(-1)?.to ?? parkedAt];
  const line = countedSpans.flatMap((span) => track.line(span));
  return {
    ...routeOf(start && end ? [{ points: [start] }, ...line, { points: [end] }] : []),
    startCoordinate: coordinateOf(start),
    endCoordinate: coordinateOf(end),
  };
}

/** What the counted stretches point to. It is stored only once the learner has seen it. */
export function suggestedRoadTypes(summary: Summary, fixes: readonly Fix[]): RoadType[] {
  const { countedSpans, stretches } = summary;
  const counted = fixes.filter(({ t }) => isWithin(countedSpans, t));
  const isNight = isNightDrive(summary, stretches.find(({ counts }) => counts)?.from);
  return [...roadTypesDriven(counted), ...(isNight ? (['night'] as const) : [])];
}
