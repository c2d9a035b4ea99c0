import { z } from 'zod';
import { deadlineSchema } from '../model/deadline';
import { examRouteSchema } from '../model/examRoute';
import { idSchema, placeSchema } from '../model/fields';
import { companionSchema } from '../model/profile';
import { tripSchema } from '../model/trip';

/*
 * The plain routes, for the website and for use by hand. They read and write the same records as
 * `/sync`. The API owns these paths, so no page of the website can have one: /auth, /me, /sync,
 * /exam-routes, /places, /health, and each `list` of `RECORD_KINDS`.
 *
 * `GET /me` answers `userSchema`, and `PUT /me` takes the profile's fields and answers the same.
 * `DELETE /me` removes the account with every row, and answers 204.
 */

const owner = { userId: idSchema };

/**
 * `GET /trips/:id`, `POST /trips` and `PUT /trips/:id` answer the winning version. `DELETE
 * /trips/:id` answers 204.
 */
export const ownedTripSchema = tripSchema.safeExtend({ ...owner, pendingSync: z.literal(false) });
export type OwnedTrip = z.infer<typeof ownedTripSchema>;

/** `GET /trips`: every saved trip, newest first, without points. */
export const tripListSchema = z.array(ownedTripSchema);

/**
 * `GET /companions`, inactive ones included. `PUT /companions` merges a list into them and answers
 * the same.
 */
export const companionListSchema = z.array(companionSchema.extend(owner));

/** `GET /deadlines`. `PUT /deadlines` merges a list into them and answers the same. */
export const deadlineListSchema = z.array(deadlineSchema.extend(owner));

/**
 * `PUT /me/device`, which answers it with `userId`. The token is empty where there is none. One is
 * kept for each platform.
 */
export const deviceSchema = z.object({
  pushToken: z
    .string()
    .regex(/^[ -~]*$/)
    .max(4096),
  platform: z.enum(['ios', 'android', 'web']),
});
export type Device = z.infer<typeof deviceSchema>;

export const EXAM_REGION_RADIUS_KM = 30;

/**
 * `GET /exam-routes?region=&lat=&lon=`: routes whose region has that name, in any letter case, or
 * that start within the radius of the coordinates, most reported first. Without `region`, or with
 * the profile's, the coordinates default to the profile's.
 */
export const examRouteListSchema = z.array(examRouteSchema);

/** `GET /places?q=`: best match first. It needs no session. */
export const placeListSchema = z.array(placeSchema);
