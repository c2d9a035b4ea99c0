import type { Fix } from '../model/fix';
import { extendedLine, segmentsOf, type TrackSegment } from './line';
import { Odometer, type Reading } from './Odometer';

export type { TrackSegment };

/** The odometer and the line that it draws. */
export class Track {
  private readonly odometer = new Odometer(extendedLine);

  add(fix: Fix): void {
    this.odometer.add(fix);
  }

  reading(): Reading {
    return this.odometer.reading();
  }

  /** From the start to the last counted fix, simplified to a bounded number of points. */
  line(): TrackSegment[] {
    return segmentsOf(this.odometer.observed());
  }
}

export function trackOf(fixes: Iterable<Fix>): Track {
  const track = new Track();
  for (const fix of fixes) track.add(fix);
  return track;
}
