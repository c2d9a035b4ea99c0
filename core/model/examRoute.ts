import { z } from 'zod';
import { coordinateSchema, idSchema, TEXT_LIMITS } from './fields';

export const MAX_WAYPOINTS = 5000;

/** An empty instruction marks a point that only shapes the line. */
export const waypointSchema = coordinateSchema.extend({ instruction: z.string().max(500) });
export type Waypoint = z.infer<typeof waypointSchema>;

export const examRouteSchema = z.object({
  id: idSchema,
  regionName: z.string().trim().min(1).max(TEXT_LIMITS.place),
  name: z.string().trim().min(1).max(TEXT_LIMITS.place),
  lengthKm: z.number().min(0),
  reportedCount: z.int().min(0),
  waypoints: z.array(waypointSchema).min(2).max(MAX_WAYPOINTS),
});
export type ExamRoute = z.infer<typeof examRouteSchema>;

/** All that a practice needs, of a region's route or the learner's own. */
export const practiceRouteSchema = examRouteSchema.pick({ id: true, name: true, waypoints: true });
export type PracticeRoute = z.infer<typeof practiceRouteSchema>;

/** Stands in a trip's `examRouteId` for a practice without a route. No route may have this id. */
export const MOCK_EXAM_ID = 'mock-exam';
export const MOCK_EXAM_MINUTES = 25;
