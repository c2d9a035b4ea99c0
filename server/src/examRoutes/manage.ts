import { isUtf8 } from 'node:buffer';
import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import {
  readExamRoutes,
  RouteFileError,
  type FileRoute,
  type RouteDefaults,
} from '@logbook/core/examRoutes/readExamRoutes';
import type { ExamRoute } from '@logbook/core/model/examRoute';
import { nearestPlace } from '@logbook/core/places/nearestPlace';
import type { Db } from '../database/tables';
import { regionKey } from './store';

const MAX_FILE_BYTES = 20_000_000;

/** The same region and name give the same id, so that importing a file again replaces its routes. */
const idOf = ({ id, regionName, name }: FileRoute) =>
  id ??
  createHash('sha256')
    .update(`${regionKey(regionName)}\n${regionKey(name)}`)
    .digest('hex')
    .slice(0, 12);

async function readText(path: string): Promise<string> {
  const file = await stat(path).catch(() => null);
  if (!file?.isFile()) throw new RouteFileError('There is no such file.');
  if (file.size > MAX_FILE_BYTES)
    throw new RouteFileError(`The file is larger than ${MAX_FILE_BYTES / 1e6} MB. Split it.`);
  const bytes = await readFile(path);
  if (!isUtf8(bytes))
    throw new RouteFileError('The file is not in UTF-8. Save it again with that encoding.');
  return new TextDecoder().decode(bytes);
}

function withIds(routes: readonly FileRoute[]): ExamRoute[] {
  const ids = routes.map(idOf);
  return routes.map((route, index) => {
    const id = idOf(route);
    const first = ids.indexOf(id);
    if (first < index)
      throw new RouteFileError(
        `Routes ${first + 1} and ${index + 1} have the same ${route.id ? 'id' : 'region and name'}.`,
      );
    return { ...route, id };
  });
}

export async function readRouteFile(path: string, defaults: RouteDefaults): Promise<ExamRoute[]> {
  try {
    return withIds(readExamRoutes(await readText(path), defaults));
  } catch (failure) {
    throw failure instanceof RouteFileError
      ? new RouteFileError(`${path}: ${failure.message}\nNothing was imported.`)
      : failure;
  }
}

export async function allExamRoutes(db: Db): Promise<ExamRoute[]> {
  const rows = await db
    .selectFrom('examRoute')
    .select('body')
    .orderBy('regionKey')
    .orderBy('id')
    .execute();
  return rows.map(({ body }) => JSON.parse(body) as ExamRoute);
}

export async function removeExamRoute(db: Db, id: string): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('examRoute')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n)
    throw new Error(`No route has the id ${id}. \`bun run routes list\` shows the ids.`);
}

/** One line. It names the place at the start, which gives away swapped latitudes and longitudes. */
export function describeRoute({
  id,
  regionName,
  name,
  lengthKm,
  reportedCount,
  waypoints,
}: ExamRoute): string {
  const place = waypoints[0] && nearestPlace(waypoints[0]);
  const instructions = waypoints.filter(({ instruction }) => instruction !== '').length;
  const start = place
    ? `starts near ${place.name}`
    : 'starts far from any known place (are lat and lon swapped?)';
  return `${id}  ${regionName}: ${name}, ${lengthKm.toFixed(1)} km, instructions: ${instructions}, reported: ${reportedCount}, ${start}`;
}
