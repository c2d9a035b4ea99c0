import { MINUTE } from '@logbook/core/time/units';

const KIB = 1024;

export const MAX_FORM_BYTES = 16 * KIB;
export const MAX_JSON_BYTES = 8 * KIB * KIB;
export const MAX_JSON_DEPTH = 8;

export interface Rate {
  limit: number;
  windowMs: number;
}

/** Rates are counted in each process. docs/server.md holds these beside real use. */
export const DEFAULT_LIMITS = {
  recordsPerAccount: 50_000,
  pointsPerAccount: 20_000_000,
  requestsPerAccount: { limit: 20_000, windowMs: MINUTE },
  placeSearchesPerAddress: { limit: 10_000, windowMs: MINUTE },
  signInsPerAddress: { limit: 600, windowMs: 10 * MINUTE },
  wrongPasswordsPerEmail: { limit: 20, windowMs: 15 * MINUTE },
};
export type Limits = typeof DEFAULT_LIMITS;
