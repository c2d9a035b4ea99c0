import { isUtf8 } from 'node:buffer';
import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import {
  readExamRoutes,
  type FileRoute,
  type RouteOverrides,
} from '@logbook/core/examRoutes/readExamRoutes';
import { RouteFileError } from '@logbook/core/examRoutes/RouteFileError';
import { regionKey, type NewRoute } from './store';

const MAX_FILE_BYTES = 20_000_000;

/**
 * The same region and name give the same id, so that importing a file again replaces its routes.
 */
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

function withIds(routes: readonly FileRoute[]): NewRoute[] {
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

export async function readRouteFile(path: string, overrides: RouteOverrides): Promise<NewRoute[]> {
  try {
    return withIds(readExamRoutes(await readText(path), overrides));
  } catch (failure) {
    throw failure instanceof RouteFileError
      ? new RouteFileError(`${path}: ${failure.message}\nNothing was imported.`)
      : failure;
  }
}
