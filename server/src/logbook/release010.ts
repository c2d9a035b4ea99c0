import type { Fields } from '@logbook/core/api/kinds';
import type { SyncRecord } from '@logbook/core/api/records';
import { z } from 'zod';

/*
 * The records as the app of release 0.1.0 reads them. One value that it does not know would fail
 * its every pull, and with that its every push. This describes a released app, so it never changes.
 */

const text = (max: number) => z.string().transform((value) => value.slice(0, max));
const only = <Item extends z.ZodType>(item: Item) =>
  z.array(z.unknown()).transform((items) => items.flatMap((one) => item.safeParse(one).data ?? []));

const version = { id: z.string(), updatedAt: z.int() };
const coordinate = z.object({ lat: z.number(), lon: z.number() }).nullable();

const profile = z.object({
  ...version,
  displayName: text(100),
  birthDate: z.iso.date(),
  courseDate: z.iso.date(),
  regionName: text(200),
  regionLat: z.number().nullable(),
  regionLon: z.number().nullable(),
  targetKm: z.int(),
  notificationsOn: z.boolean(),
  language: z.enum(['de', 'en']).catch('de'),
});

const companion = z.object({
  ...version,
  name: text(100),
  relation: text(100),
  active: z.boolean(),
});

const deadline = z.object({
  ...version,
  kind: z.enum(['trainingDrive1000', 'trainingDrive2000', 'examEarliest', 'custom']),
  title: text(100),
  dueAt: z.iso.date().nullable(),
  remindAt: z.array(z.int()).transform((times) => times.slice(0, 10)),
  done: z.boolean(),
});

const trip = z.object({
  ...version,
  companionId: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .catch('unknown'),
  source: z.enum(['tracked', 'manual', 'practice']).catch('manual'),
  status: z.literal('saved').catch('saved'),
  startAt: z.int(),
  endAt: z.int(),
  startUtcOffset: z.int(),
  endUtcOffset: z.int(),
  distanceKm: z.number().max(6000),
  startPlace: text(200),
  endPlace: text(200),
  startCoordinate: coordinate,
  endCoordinate: coordinate,
  roadTypes: only(z.enum(['town', 'countryRoad', 'motorway', 'night'])),
  night: z.boolean(),
  note: text(2000),
  plate: text(20),
  odometerFrom: z.int().nullable(),
  odometerTo: z.int().nullable(),
  conditions: text(100),
  examRouteId: z.string().nullable(),
  faults: only(
    z.object({ type: z.enum(['speed', 'priority', 'lane', 'signalling', 'other']), at: z.int() }),
  ),
  simulated: z.boolean(),
  pointCount: z.int(),
});

const BODIES = new Map<string, z.ZodType<Fields | null>>([
  ['profile', profile],
  ['companion', companion],
  ['deadline', deadline.nullable()],
  ['trip', trip.nullable()],
]);

/** Undefined for a record that this release must not be sent. */
export const bodyFor010 = ({ kind, body }: SyncRecord): Fields | null | undefined =>
  BODIES.get(kind)?.safeParse(body).data;
