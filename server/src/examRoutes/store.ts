import { EXAM_REGION_RADIUS_KM } from '@logbook/core/api/resources';
import { metresBetween } from '@logbook/core/distance/haversine';
import { examRouteSchema, type ExamRoute } from '@logbook/core/model/examRoute';
import { coordinateSchema, type Coordinate } from '@logbook/core/model/fields';
import type { Db } from '../database/tables';

/** Folded here, because SQLite's `lower` knows no umlauts. */
export const regionKey = (name: string): string => name.trim().normalize().toLowerCase();

/** Adds the routes and replaces those with the same id: all of them, or none. */
export function upsertExamRoutes(db: Db, routes: readonly ExamRoute[]): Promise<void> {
  return db.transaction().execute(async (trx) => {
    for (const given of routes) {
      const route = examRouteSchema.parse(given);
      const start = coordinateSchema.parse(route.waypoints[0]);
      const columns = {
        regionKey: regionKey(route.regionName),
        startLat: start.lat,
        startLon: start.lon,
        body: JSON.stringify(route),
      };
      await trx
        .insertInto('examRoute')
        .values({ id: route.id, ...columns })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
        .execute();
    }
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
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('examRoute')
    .select('body')
    .where('id', 'in', ids)
    .orderBy('id')
    .execute();
  return rows
    .map(({ body }) => JSON.parse(body) as ExamRoute)
    .sort((a, b) => b.reportedCount - a.reportedCount || a.name.localeCompare(b.name, 'de'));
}
