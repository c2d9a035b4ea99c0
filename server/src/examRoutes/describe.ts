import type { ExamRoute, Waypoint } from '@logbook/core/model/examRoute';
import type { Coordinate } from '@logbook/core/model/fields';
import { routeLengthKm } from '@logbook/core/model/ownRoute';
import { nearestPlace } from '@logbook/core/places/nearestPlace';
import type { PendingReport } from './reports';

const withInstruction = (waypoints: readonly Waypoint[]) =>
  waypoints.filter(({ instruction }) => instruction !== '');

/** The place at the start gives away swapped latitudes and longitudes. */
function describeStart([start]: readonly Waypoint[]): string {
  const place = start && nearestPlace(start);
  return place
    ? `starts near ${place.name}`
    : 'starts far from any known place (are lat and lon swapped?)';
}

export const describeRoute = (route: ExamRoute): string =>
  [
    `${route.id}  ${route.regionName}: ${route.name}`,
    `${route.lengthKm.toFixed(1)} km`,
    `instructions: ${withInstruction(route.waypoints).length}`,
    `reported: ${route.reportedCount}`,
    describeStart(route.waypoints),
  ].join(', ');

/** With every word that approval would publish, and both ends, either of which may be a home. */
export function describeReport({ id, waypoints }: PendingReport): string {
  const at = ({ lat, lon }: Coordinate) => `${lat.toFixed(5)},${lon.toFixed(5)}`;
  const ends = [...waypoints.slice(0, 1), ...waypoints.slice(-1)].map(at).join(' to ');
  return [
    `${id}  ${routeLengthKm(waypoints).toFixed(1)} km, ${describeStart(waypoints)}, from ${ends}`,
    ...withInstruction(waypoints).map((point) => `  ${at(point)}  ${point.instruction}`),
  ].join('\n');
}

/** For looking at the lines in a map program. */
export const reportsAsGeoJson = (reports: readonly PendingReport[]): string =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: reports.map(({ id, waypoints }) => ({
      type: 'Feature',
      properties: { name: id },
      geometry: { type: 'LineString', coordinates: waypoints.map(({ lat, lon }) => [lon, lat]) },
    })),
  });
