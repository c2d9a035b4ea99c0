import { z } from 'zod';
import { metresToKm } from '../distance/total';
import {
  examRouteSchema,
  waypointSchema,
  MAX_WAYPOINTS,
  MOCK_EXAM_ID,
  type ExamRoute,
} from '../model/examRoute';
import { RouteLine } from '../practice/RouteLine';
import { looksLikeXml } from '../traces/gpx';
import { gpxRoutes } from './gpxRoutes';
import { RouteFileError } from './RouteFileError';

const MAX_ROUTES = 1000;
/** An exam takes under an hour, so a longer line has a mistyped coordinate. */
const LENGTH_KM = { least: 0.1, most: 200 };

/** These win over what the file says. */
export type RouteOverrides = Partial<Pick<ExamRoute, 'regionName' | 'name' | 'reportedCount'>>;

/** Without a count, a route that is imported again keeps the one it has. */
export type FileRoute = Omit<ExamRoute, 'id' | 'reportedCount'> &
  Partial<Pick<ExamRoute, 'id' | 'reportedCount'>>;

const { id, regionName, name, reportedCount } = examRouteSchema.shape;
const instruction = waypointSchema.shape.instruction
  .trim()
  .nullish()
  .transform((text) => text ?? '');
/** A name copied from a web page has no-break spaces, and would match no learner's region. */
const plainSpaces = (text: string) => text.replace(/\s+/g, ' ');

/** Strict, because a misspelt `instruction` would otherwise import a route without its cards. */
const fileRouteSchema = z.strictObject({
  id: id.refine((text) => text !== MOCK_EXAM_ID, 'is reserved').optional(),
  regionName: regionName.transform(plainSpaces),
  name: name.transform(plainSpaces),
  lengthKm: z.unknown().optional(),
  reportedCount: reportedCount.optional(),
  waypoints: z.array(waypointSchema.extend({ instruction }).strict()).min(2).max(MAX_WAYPOINTS),
});

function jsonRoutes(text: string): unknown[] {
  try {
    return [JSON.parse(text)].flat();
  } catch (failure) {
    throw new RouteFileError(
      `The file is neither GPX nor valid JSON: ${(failure as SyntaxError).message}`,
    );
  }
}

/** `Route 2, waypoint 17, lat`, counting from 1. */
const placeOf = (index: number, path: readonly PropertyKey[] = []) =>
  [`Route ${index + 1}`, ...path.map((key) => (typeof key === 'number' ? key + 1 : String(key)))]
    .join(', ')
    .replace('waypoints, ', 'waypoint ');

function checkRoute(entry: unknown, index: number, overrides: RouteOverrides): FileRoute {
  const given = Object.entries(overrides).filter(([, value]) => value !== undefined);
  const filled =
    typeof entry === 'object' && entry !== null && !Array.isArray(entry)
      ? { ...entry, ...Object.fromEntries(given) }
      : entry;
  const { data: route, error } = fileRouteSchema.safeParse(filled, {
    error: (issue) => (issue.input === undefined ? 'missing' : undefined),
  });
  if (!route) {
    const [issue] = error.issues;
    throw new RouteFileError(`${placeOf(index, issue?.path)}: ${issue?.message}`);
  }
  const lengthKm = metresToKm(new RouteLine(route.waypoints).lengthM);
  if (lengthKm < LENGTH_KM.least || lengthKm > LENGTH_KM.most) {
    throw new RouteFileError(
      `${placeOf(index)}: ${lengthKm} km long, not ${LENGTH_KM.least} to ${LENGTH_KM.most}. Check its coordinates.`,
    );
  }
  return { ...route, lengthKm };
}

/** The routes of a JSON or GPX file, with their lengths computed. Throws `RouteFileError`. */
export function readExamRoutes(text: string, overrides: RouteOverrides = {}): FileRoute[] {
  const entries = looksLikeXml(text) ? gpxRoutes(text) : jsonRoutes(text);
  if (entries.length === 0) throw new RouteFileError('The file holds no routes.');
  if (entries.length > MAX_ROUTES)
    throw new RouteFileError(`The file holds more than ${MAX_ROUTES} routes. Split it.`);
  if (overrides.name !== undefined && entries.length > 1)
    throw new RouteFileError(`One name cannot stand for the file's ${entries.length} routes.`);
  return entries.map((entry, index) => checkRoute(entry, index, overrides));
}
