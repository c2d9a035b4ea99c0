import { z } from 'zod';
import {
  isRouteLength,
  OWN_ROUTE_LIMITS,
  ownWaypointsSchema,
  routeLengthKm,
} from '../model/ownRoute';

export const MAX_PENDING_REPORTS = 10;

/** The id is the own route's. A new report replaces a waiting one, and deletion withdraws it. */
export const routeReportPath = (id: string): string => `/exam-routes/reports/${id}`;

/** The body of `PUT /exam-routes/reports/:id`. Strict, so that no name or time can come along. */
export const routeReportSchema = z.strictObject({
  waypoints: ownWaypointsSchema.refine(
    (points) => isRouteLength(routeLengthKm(points)),
    `must be ${OWN_ROUTE_LIMITS.leastKm} to ${OWN_ROUTE_LIMITS.mostKm} km long`,
  ),
});
export type RouteReport = z.infer<typeof routeReportSchema>;

/** `counted` and `alreadyCounted` name the known route that the report follows. */
export const reportResultSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('pending') }),
  z.object({ outcome: z.enum(['counted', 'alreadyCounted']), routeName: z.string() }),
]);
export type ReportResult = z.infer<typeof reportResultSchema>;
