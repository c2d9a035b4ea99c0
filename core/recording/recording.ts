import { z } from 'zod';
import { idSchema, instantSchema } from '../model/fields';
import { faultSchema, tripDetailsSchema } from '../model/trip';
import { HOUR, MINUTE, SECOND } from '../time/units';

export const RECORDING_RULES = {
  promptAfterStillMs: 10 * MINUTE,
  endAfterStillMs: 30 * MINUTE,
  /** A phone that wakes may still hold fixes that prove movement, so an end must stay due this long. */
  endGraceMs: 10 * SECOND,
  maxDurationMs: 24 * HOUR,
  shortBelowMetres: 200,
  shortBelowMs: 2 * MINUTE,
  /** Silence of this length before a launch means that nothing was recording. */
  interruptedAfterMs: 30 * SECOND,
  signalLostAfterMs: 15 * SECOND,
} as const;

/** Ends that save the trip without the learner. */
export const AUTOMATIC_ENDS = ['standstill', 'gap', 'limit'] as const;
export type AutomaticEnd = (typeof AUTOMATIC_ENDS)[number];

/** `walked` is an automatic end after a stretch at walking pace, which the learner has to judge. */
const END_REASONS = ['stopped', 'interrupted', 'walked', ...AUTOMATIC_ENDS] as const;
export type EndReason = (typeof END_REASONS)[number];

/** All that is stored of a trip between Start and Save, apart from its fixes. Times are on the trip's own clock. */
export const recordingSchema = z.object({
  tripId: idSchema,
  companionId: idSchema,
  examRouteId: idSchema.nullable(),
  simulated: z.boolean(),
  startAt: instantSchema,
  startUtcOffset: z.int(),
  /** When the learner last said that the trip goes on. Standstill counts from here at the earliest. */
  confirmedAt: instantSchema,
  clockShiftMs: z.number(),
  faults: z.array(faultSchema),
  /** The summary as far as it has been filled in. */
  details: tripDetailsSchema.nullable(),
  end: z.object({ at: instantSchema, reason: z.enum(END_REASONS) }).nullable(),
  /** An earlier end that the learner chose. Later fixes are kept until Save, so that the choice can be undone. */
  cutAt: instantSchema.nullable(),
});
export type Recording = z.infer<typeof recordingSchema>;

export type TripPlan = Pick<Recording, 'companionId' | 'examRouteId'>;
