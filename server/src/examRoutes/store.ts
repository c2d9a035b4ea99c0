import { EXAM_REGION_RADIUS_KM } from '@logbook/core/api/resources';
import { metresBetween } from '@logbook/core/distance/haversine';
import { examRouteSchema, type ExamRoute } from '@logbook/core/model/examRoute';
import { coordinateSchema, type Coordinate } from '@logbook/core/model/fields';
import type { Db } from '../database/tables';

/** `reportedCount` is what the operator has heard of. Without it, a stored route keeps its own. */
export type NewRoute = Omit<ExamRoute, 'reportedCount'> & { reportedCount?: number };

/** Folded here, because SQLite's `lower` knows no umlauts. */
export const regionKey = (name: string): string => name.trim().normalize().toLowerCase();

/** Learners' reports are counted beside the body, so that no import can reset them. */
async function readRoutes(db: Db, ids?: readonly string[]): Promise<ExamRoute[]> {
  if (ids?.length === 0) return [];
  const all = db.selectFrom('examRoute').select(['body', 'learnerReports']);
  const rows = await (ids ? all.where('id', 'in', ids) : all)
    .orderBy('regionKey')
    .orderBy('id')
    .execute();
  return rows.map(({ body, learnerReports }) => {
    const route = JSON.parse(body) as ExamRoute;
    return { ...route, reportedCount: route.reportedCount + learnerReports };
  });
}

export const allExamRoutes = (db: Db): Promise<ExamRoute[]> => readRoutes(db);

export async function examRouteById(db: Db, id: string): Promise<ExamRoute> {
  const [route] = await readRoutes(db, [id]);
  if (!route) throw new Error(`No route has the id ${id}. \`bun run routes list\` shows the ids.`);
  return route;
}

/** Adds the route, or replaces the one with its id. */
export async function putExamRoute(trx: Db, given: NewRoute): Promise<void> {
  const stored = await trx
    .selectFrom('examRoute')
    .select('body')
    .where('id', '=', given.id)
    .executeTakeFirst();
  const reportedCount =
    given.reportedCount ?? (stored ? (JSON.parse(stored.body) as ExamRoute).reportedCount : 0);
  const route = examRouteSchema.parse({ ...given, reportedCount });
  const start = coordinateSchema.parse(route.waypoints[0]);
  const columns = {
    regionKey: regionKey(route.regionName),
    startLat: start.lat,
    startLon: start.lon,
    body: JSON.stringify(route),
  };
  await trx
    .insertInto('examRoute')
    .values({ id: route.id, learnerReports: 0, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
}

/** Stores all of the routes or none, and resolves to them as learners now see them. */
export function upsertExamRoutes(db: Db, routes: readonly NewRoute[]): Promise<ExamRoute[]> {
  return db.transaction().execute(async (trx) => {
    for (const route of routes) await putExamRoute(trx, route);
    const ids = routes.map(({ id }) => id);
    return readRoutes(trx, ids);
  });
}

export function removeExamRoute(db: Db, id: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await examRouteById(trx, id);
    await trx.deleteFrom('examRoute').where('id', '=', id).execute();
    await trx.deleteFrom('routeReporter').where('routeId', '=', id).execute();
  });
}

/** The routes that carry the region's name or start near its centre, most reported first. */
export async function findExamRoutes(
  db: Db,
  region: { name: string; centre: Coordinate | null },
): Promise<ExamRoute[]> {
  const key = regionKey(region.name);
  const isNear = (start: Coordinate) =>
    region.centre !== null && metresBetween(region.centre, start) <= EXAM_REGION_RADIUS_KM * 1000;
  const starts = await db
    .selectFrom('examRoute')
    .select(['id', 'regionKey', 'startLat as lat', 'startLon as lon'])
    .execute();
  const ids = starts
    .filter((start) => start.regionKey === key || isNear(start))
    .map(({ id }) => id);
  return (await readRoutes(db, ids)).sort(
    (a, b) => b.reportedCount - a.reportedCount || a.name.localeCompare(b.name, 'de'),
  );
}
