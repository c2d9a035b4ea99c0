import type { Coordinate } from '../model/fields';
import type { Fix } from '../model/fix';
import { Odometer, type Reading } from './Odometer';

export interface TrackSegment {
  points: Coordinate[];
  /** A straight line across a gap in the fixes, which is drawn dashed. */
  bridged: boolean;
}

/** The odometer and the line that it draws. */
export class Track {
  private readonly points: Coordinate[] = [];
  private readonly odometer = new Odometer(({ lat, lon }) => this.points.push({ lat, lon }));

  add(fix: Fix): void {
    this.odometer.add(fix);
  }

  reading(): Reading {
    return this.odometer.reading();
  }

  line(): TrackSegment[] {
    return this.points.length ? [{ points: [...this.points], bridged: false }] : [];
  }
}

export function trackOf(fixes: Iterable<Fix>): Track {
  const track = new Track();
  for (const fix of fixes) track.add(fix);
  return track;
}
