import { z } from 'zod';
import { instantSchema } from './fields';

/** More than a day of stopping, walking and driving on can hold. */
export const MAX_SPANS = 2000;

export const spanSchema = z.object({ startAt: instantSchema, endAt: instantSchema });

/** What is known of a recorded trip beside its fixes. The two together give its km. */
export const marksSchema = z.object({
  /** From Stop to "Keep driving", or from a crash to the next launch. */
  breaks: z
    .array(spanSchema.extend({ doubt: z.enum(['stop', 'crash']) }))
    .max(MAX_SPANS)
    .default([]),
  /** Whether the learner drove a stretch that is doubtful or at walking pace. */
  answers: z
    .array(spanSchema.extend({ kind: z.enum(['onFoot', 'doubtful']), counts: z.boolean() }))
    .max(MAX_SPANS)
    .default([]),
  /** Where the learner has dragged the start and the end to. */
  chosenStartAt: instantSchema.nullable().default(null),
  chosenEndAt: instantSchema.nullable().default(null),
});
export type Marks = z.infer<typeof marksSchema>;
export type Answer = Marks['answers'][number];

/** Ends that save the trip without the learner. */
export const AUTOMATIC_ENDS = ['standstill', 'gap', 'limit'] as const;
export type AutomaticEnd = (typeof AUTOMATIC_ENDS)[number];

/** What a trip that saved itself keeps for its review. The span is that of the whole recording. */
export const unconfirmedSchema = marksSchema.extend({
  ...spanSchema.shape,
  endedBy: z.enum(AUTOMATIC_ENDS),
});
