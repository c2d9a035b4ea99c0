import { z } from 'zod';
import { calendarDateSchema, idSchema, instantSchema } from './fields';

/** The longest list that the server takes. A longer printout is stored as several. */
export const MAX_PRINTOUT_ROWS = 2000;

/** A row as it was printed. It holds no place or name, since it outlives a deleted trip. */
const printedRowSchema = z.object({
  tripId: idSchema,
  /** 0 for the carry-over from paper. */
  number: z.int().min(0),
  date: calendarDateSchema,
  startAt: instantSchema,
  km: z.number().min(0),
  /** Tells whether a cell has changed since. It is empty for a row that was struck out. */
  fingerprint: z.string().max(32),
  /** Whether the row said that another one has the same number. */
  toldOfSharedNumber: z.boolean().default(false),
});
export type PrintedRow = z.infer<typeof printedRowSchema>;

/** A protocol that the learner has handed in. It never changes; undoing deletes it. */
export const printoutSchema = z.object({
  id: idSchema,
  /** One more than that of any printout before it. Clocks could not tell their order. */
  sequence: z.int().min(1),
  /** The printouts that its phone knew of. Null stands for all with a lower sequence. */
  follows: z.array(idSchema).nullable().default(null),
  printedOn: calendarDateSchema,
  /** The total at its foot. */
  totalKm: z.number().min(0),
  /** Only the rows that were new to the school, or corrected. */
  rows: z.array(printedRowSchema).min(1).max(MAX_PRINTOUT_ROWS),
  updatedAt: instantSchema,
});
export type Printout = z.infer<typeof printoutSchema>;
