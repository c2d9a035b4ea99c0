import type { TrackSegment } from '@logbook/core/distance/Track';
import { extentOf, type Extent } from '@logbook/core/map';
import type { Coordinate } from '@logbook/core/model/fields';

export interface MapContent {
  /** What was driven. */
  track?: readonly TrackSegment[];
  /** What was recorded and does not count, such as a walk. */
  leftOut?: readonly TrackSegment[];
  /** What the learner has yet to decide on. */
  doubtful?: readonly TrackSegment[];
  /** What is to be driven. */
  route?: readonly Coordinate[];
  start?: Coordinate | null;
  end?: Coordinate | null;
  /** Where the car is now. */
  position?: Coordinate | null;
  /** Pins that are numbered from 1, on one of the lines: faults or instructions. */
  numbered?: readonly Coordinate[];
}

export interface MapDrawingProps extends MapContent {
  extent: Extent;
}

export const extentOfContent = ({
  track = [],
  leftOut = [],
  doubtful = [],
  route = [],
  start,
  end,
  position,
}: MapContent): Extent | null =>
  extentOf([
    ...[...track, ...leftOut, ...doubtful].flatMap((segment) => segment.points),
    ...route,
    ...[start, end, position].filter((pin) => !!pin),
  ]);
