import { z } from 'zod';
import {
  calendarDateSchema,
  coordinateSchema,
  idSchema,
  instantSchema,
  LANGUAGES,
  TEXT_LIMITS,
} from './fields';

const nameSchema = z.string().trim().min(1).max(TEXT_LIMITS.name);

/** The part of a user that the learner edits. `id` is the account's. */
export const profileSchema = z.object({
  id: idSchema,
  displayName: nameSchema,
  birthDate: calendarDateSchema,
  courseDate: calendarDateSchema,
  /**
   * The day on which the permit for accompanied drives was issued, if the learner has entered it.
   */
  permitDate: calendarDateSchema.nullable().default(null),
  regionName: z.string().trim().min(1).max(TEXT_LIMITS.place),
  /** Null for a name that the gazetteer lacks, or has more than once. */
  regionLat: coordinateSchema.shape.lat.nullable(),
  regionLon: coordinateSchema.shape.lon.nullable(),
  targetKm: z.int().min(1).max(100_000),
  notificationsOn: z.boolean(),
  language: z.enum(LANGUAGES),
  updatedAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const companionSchema = z.object({
  id: idSchema,
  name: nameSchema,
  relation: z.string().trim().max(TEXT_LIMITS.name),
  active: z.boolean(),
  /** Hidden and not deleted, since a trip on another phone may name the companion after all. */
  removed: z.boolean().optional(),
  updatedAt: instantSchema,
});
export type Companion = z.infer<typeof companionSchema>;
