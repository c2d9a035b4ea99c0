import { metresToKm } from '../distance/total';
import type { Coordinate } from '../model/fields';
import type { Fix } from '../model/fix';
import { NO_DETAILS, withNight, type Trip } from '../model/trip';
import { nearestPlace } from '../places/nearestPlace';
import type { OpenTrip } from './OpenTrip';
import type { Clock } from './TripClock';

export interface FinishedTrip {
  trip: Omit<Trip, 'updatedAt'>;
  fixes: Fix[];
}

const coordinateOf = (fix: Fix | null): Coordinate | null => fix && { lat: fix.lat, lon: fix.lon };
const placeOf = (fix: Fix | null): string => (fix && nearestPlace(fix)?.name) ?? '';

/** The logbook's entry for an ended trip. This is the one moment at which its km are rounded and fixed. */
export function finishedTrip(open: OpenTrip, clock: Clock): FinishedTrip {
  const { recording, endAt, keptFixes: fixes } = open;
  const { metres, start, position } = open.track.reading();
  const trip = withNight({
    ...(recording.details ?? NO_DETAILS),
    id: recording.tripId,
    companionId: recording.companionId,
    source: recording.examRouteId === null ? ('tracked' as const) : ('practice' as const),
    status: 'saved' as const,
    startAt: recording.startAt,
    endAt,
    startUtcOffset: recording.startUtcOffset,
    endUtcOffset: clock.utcOffset(endAt),
    distanceKm: metresToKm(metres),
    startPlace: placeOf(start),
    endPlace: placeOf(position),
    startCoordinate: coordinateOf(start),
    endCoordinate: coordinateOf(position),
    examRouteId: recording.examRouteId,
    faults: recording.faults,
    simulated: recording.simulated,
    pointCount: fixes.length,
    countedSpans: null,
    unconfirmed: null,
  });
  return { trip, fixes };
}
