import { z } from 'zod';
import { idSchema, instantSchema } from '../model/fields';
import { AUTOMATIC_ENDS, marksSchema } from '../model/marks';
import { faultSchema, NO_DETAILS, tripDetailsSchema, tripSchema } from '../model/trip';
import { HOUR, MINUTE, SECOND } from '../time/units';

export const RECORDING_RULES = {
  promptAfterStillMs: 10 * MINUTE,
  endAfterStillMs: 30 * MINUTE,
  /** A phone that wakes may still hold fixes that prove movement, so an end waits this long. */
  endGraceMs: 10 * SECOND,
  /** Fixes are kept for this long after Stop, so that a mistaken Stop loses nothing. */
  listenAfterStopMs: 30 * MINUTE,
  maxDurationMs: 24 * HOUR,
  shortBelowKm: 0.2,
  shortBelowMs: 2 * MINUTE,
  /** Silence of this length before a launch means that nothing was recording. */
  interruptedAfterMs: 30 * SECOND,
  /** The Arlberg's 14 km take 11 minutes, and Android rations a killed app to a fix in 10. */
  longestTunnelMs: 15 * MINUTE,
  /** A receiver under the open sky needs no longer. */
  findsPositionWithinMs: 30 * SECOND,
  signalLostAfterMs: 15 * SECOND,
} as const;

/** `otherAccount`: someone else has begun to use the phone. */
const END_REASONS = ['stopped', 'interrupted', 'otherAccount', ...AUTOMATIC_ENDS] as const;
export type EndReason = (typeof END_REASONS)[number];

/** All that is stored of a trip between Start and Save, apart from its fixes, in trip time. */
export const recordingSchema = marksSchema.extend({
  tripId: idSchema,
  companionId: idSchema,
  examRouteId: idSchema.nullable(),
  examRouteName: tripSchema.shape.examRouteName,
  simulated: z.boolean(),
  startAt: instantSchema,
  startUtcOffset: z.int(),
  /** When the learner last said that the trip goes on. No standstill begins earlier. */
  confirmedAt: instantSchema,
  clockShiftMs: z.number(),
  stampShiftMs: z.number().default(0),
  /** Set while the receiver's stamps disagree with the clock, and have yet to prove it. */
  stampLag: z.object({ ms: z.number(), since: z.number() }).nullable().default(null),
  faults: z.array(faultSchema),
  /** The summary as far as it has been filled in. */
  details: tripDetailsSchema.nullable(),
  endDueSince: instantSchema.nullable().default(null),
  /** When the recording ended. The driving may have ended earlier. */
  end: z.object({ at: instantSchema, reason: z.enum(END_REASONS) }).nullable(),
  /** An automatic end has left the saving to the learner. */
  awaitsLearner: z.boolean().default(false),
});
export type Recording = z.infer<typeof recordingSchema>;

/** What is chosen before Start. It also holds for the next trip after a change of driver. */
export type TripPlan = Pick<Recording, 'companionId' | 'examRouteId'> & {
  examRouteName?: string;
  plate?: string;
};

/** What the summary changes without further rules. */
export type Amendment = Partial<
  Pick<Recording, 'companionId' | 'details' | 'chosenStartAt' | 'chosenEndAt'>
>;

export const planOf = ({
  companionId,
  examRouteId,
  examRouteName,
  details,
}: Recording): TripPlan => ({
  companionId,
  examRouteId,
  examRouteName,
  plate: details?.plate,
});

export const newRecording = (
  { plate, ...plan }: TripPlan,
  start: Pick<Recording, 'tripId' | 'simulated' | 'startAt' | 'startUtcOffset'>,
): Recording =>
  recordingSchema.parse({
    ...plan,
    ...start,
    confirmedAt: start.startAt,
    clockShiftMs: 0,
    faults: [],
    details: plate === undefined ? null : { ...NO_DETAILS, plate },
    end: null,
  });

/** Release 0.1.0 called the chosen end `cutAt`, and set it itself when a trip ended on foot. */
export function readRecording(json: string): Recording {
  const stored = JSON.parse(json) as { cutAt?: number | null; end: { reason: string } | null };
  const end = stored.end?.reason === 'walked' ? { ...stored.end, reason: 'stopped' } : stored.end;
  return recordingSchema.parse({ chosenEndAt: stored.cutAt, ...stored, end });
}
