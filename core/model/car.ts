import { z } from 'zod';
import { idSchema, instantSchema, TEXT_LIMITS } from './fields';

/** A trip keeps its own plate, so nothing here can change a printed row. */
export const carSchema = z.object({
  id: idSchema,
  plate: z.string().trim().min(1).max(TEXT_LIMITS.plate),
  active: z.boolean(),
  updatedAt: instantSchema,
});
export type Car = z.infer<typeof carSchema>;
