import { examRouteListSchema } from '@logbook/core/api/resources';
import {
  reportResultSchema,
  routeReportPath,
  type RouteReport,
} from '@logbook/core/api/routeReports';
import {
  practiceRouteSchema,
  type ExamRoute,
  type PracticeRoute,
} from '@logbook/core/model/examRoute';
import type { Profile } from '@logbook/core/model/profile';
import { z } from 'zod';
import { apiFor } from './api';
import { localValue } from './database/localValues';
import type { Logbook } from './logbook/Logbook';

export type Region = Pick<Profile, 'regionName' | 'regionLat' | 'regionLon'>;

export const regionKey = ({ regionName, regionLat, regionLon }: Region): string =>
  [regionName, regionLat, regionLon].join('|');

const listed = localValue(
  'examRoutes',
  z.object({ region: z.string(), routes: examRouteListSchema }),
);

/** A practice keeps its own copy, since the route can change while the car is under way. */
const practised = localValue('practisedRoute', practiceRouteSchema);

export async function downloadRoutes(
  { database, accountId }: Logbook,
  region: Region,
): Promise<ExamRoute[]> {
  const query = { region: region.regionName, lat: region.regionLat, lon: region.regionLon };
  const routes = await apiFor(accountId).get('/exam-routes', examRouteListSchema, query);
  await listed.write(database, accountId, { region: regionKey(region), routes });
  return routes;
}

/** The last download, or null if there was none for this region. */
export async function keptRoutes(
  { database, accountId }: Logbook,
  region: Region,
): Promise<ExamRoute[] | null> {
  const kept = await listed.read(database, accountId);
  return kept?.region === regionKey(region) ? kept.routes : null;
}

export const keepPractisedRoute = ({ database, accountId }: Logbook, route: PracticeRoute) =>
  practised.write(database, accountId, route);

export const practisedRoute = async ({ database, accountId }: Logbook) =>
  (await practised.read(database, accountId)) ?? null;

export const sendRouteReport = (accountId: string, routeId: string, report: RouteReport) =>
  apiFor(accountId).put(routeReportPath(routeId), reportResultSchema, report);
