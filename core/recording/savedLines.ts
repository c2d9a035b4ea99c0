import type { Track, TrackSegment } from '../distance/Track';
import type { Trip } from '../model/trip';

/** A saved trip's track, drawn as its km were counted, whatever today's rule makes of it. */
export function savedLines(
  track: Track,
  { countedSpans: spans }: Pick<Trip, 'countedSpans'>,
): { track: TrackSegment[]; leftOut: TrackSegment[] } {
  if (spans === null) return { track: track.line(), leftOut: [] };
  const between = spans
    .slice(1)
    .map((span, index) => ({ startAt: spans[index]?.endAt ?? 0, endAt: span.startAt }));
  return {
    track: spans.flatMap((span) => track.line(span)),
    leftOut: between.flatMap((span) => track.line(span)),
  };
}
