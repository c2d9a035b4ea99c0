import type { Fix } from '../model/fix';
import { lastIndexThat } from '../numbers';
import { partsOfPath } from './legs';
import { Line, type TrackSegment } from './line';
import { Odometer } from './Odometer';
import {
  cut,
  doubted,
  stretchOf,
  type Break,
  type Span,
  type Stretch,
  type TrackPoint,
} from './stretches';

export type { TrackPoint, TrackSegment };

/** The line is kept after every so many points, since the rule may take the latest ones back. */
const POINTS_PER_LINE = 256;

/** An odometer that has seen all of a trip's fixes, and so can split it at any time and draw it. */
export class Track extends Odometer {
  private readonly listed: TrackPoint[] = [];
  private readonly lines: Line[] = [];

  /** It takes no saved state, which lacks the earlier points. */
  constructor() {
    super();
  }

  /** The metres along the whole path, of whatever kind. */
  get length(): number {
    return this.path?.end.along ?? 0;
  }

  /** The stretches between a chosen start and end. The cost does not depend on the fixes. */
  stretches(choice: Partial<Span> & { breaks?: readonly Break[] } = {}): Stretch[] {
    const { breaks = [], startAt = -Infinity, endAt = Infinity } = choice;
    const [first, last] = [this.pointAt(startAt), this.pointAt(endAt)];
    if (!this.path || !first || !last) return [];
    let parts = partsOfPath(this.path);
    for (const { doubt, ...span } of breaks) {
      const [from, to] = [this.pointAt(span.startAt), this.endOfBreak(span.endAt)];
      if (from && to) parts = doubted(parts, doubt, from, to);
    }
    return cut(parts, first, last).map(stretchOf);
  }

  /**
   * The line of a stretch, or of the whole path without its long gaps, in a bounded number of
   * points. Nothing is drawn before this is called, and then only what is new.
   */
  line(span?: Span): TrackSegment[] {
    const from = this.pointAt(span?.startAt ?? -Infinity);
    const to = this.pointAt(span?.endAt ?? Infinity);
    return from && to ? this.wholeLine().between(from, to, span !== undefined) : [];
  }

  /** The last counted point at or before a time, or else the first. */
  pointAt(t: number): TrackPoint | null {
    return this.lastPointThat(({ fix }) => fix.t <= t);
  }

  /** The last counted point within so many metres along the path, or else the first. */
  pointAlong(metres: number): TrackPoint | null {
    return this.lastPointThat(({ along }) => along <= metres);
  }

  /** A gap that a break ends in belongs to the break as a whole. */
  private endOfBreak(t: number): TrackPoint | null {
    const point = this.pointAt(t);
    const next = point && point.fix.t < t ? this.points()[point.index + 1] : undefined;
    return next && next.join !== 'followed' ? next : point;
  }

  private lastPointThat(holds: (point: TrackPoint) => boolean): TrackPoint | null {
    const points = this.points();
    return points[lastIndexThat(points, holds)] ?? null;
  }

  /** Brings the list up to date, from the path's end back to the first point that it has. */
  private points(): readonly TrackPoint[] {
    const { listed, lines } = this;
    let point = this.path?.end;
    listed.length = point ? point.index + 1 : 0;
    for (; point && listed[point.index] !== point; point = point.before)
      listed[point.index] = point;
    const unchanged = point ? point.index + 1 : 0;
    lines.length = Math.min(lines.length, Math.floor(unchanged / POINTS_PER_LINE));
    return listed;
  }

  private wholeLine(): Line {
    const points = this.points();
    for (;;) {
      const from = this.lines.length * POINTS_PER_LINE;
      const next = points.slice(from, from + POINTS_PER_LINE);
      const line = (this.lines.at(-1) ?? new Line()).through(next);
      if (next.length < POINTS_PER_LINE) return line;
      this.lines.push(line);
    }
  }
}

export function trackOf(fixes: Iterable<Fix>): Track {
  const track = new Track();
  for (const fix of fixes) track.add(fix);
  return track;
}
