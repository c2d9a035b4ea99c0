import type { TrackSegment } from '@logbook/core/distance/Track';
import { extentOf, type Extent } from '@logbook/core/map';
import type { Coordinate } from '@logbook/core/model/fields';

export interface MapContent {
  /** What was driven. */
  track?: readonly TrackSegment[];
  /** What is to be driven. */
  route?: readonly Coordinate[];
  start?: Coordinate | null;
  end?: Coordinate | null;
  /** Where the car is now. */
  position?: Coordinate | null;
}

export interface MapDrawingProps extends MapContent {
  extent: Extent;
}

export const extentOfContent = ({
  track = [],
  route = [],
  start,
  end,
  position,
}: MapContent): Extent | null =>
  extentOf([
    ...track.flatMap((segment) => segment.points),
    ...route,
    ...[start, end, position].filter((pin) => !!pin),
  ]);
