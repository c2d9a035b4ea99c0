import { MAX_BODY_BYTES } from '@logbook/core/api/batches';
import { MINUTE, SECOND } from '@logbook/core/time/units';
import type { DatabaseTimeouts } from './database/openDatabase';

const KIB = 1024;

export const MAX_FORM_BYTES = 16 * KIB;
export const MAX_JSON_BYTES = MAX_BODY_BYTES;
export const MAX_JSON_DEPTH = 8;

/** A lock is waited for longer than a frozen process can hold it. */
export const DATABASE_TIMEOUTS: DatabaseTimeouts = {
  idleTransactionMs: 10 * SECOND,
  lockMs: 15 * SECOND,
  statementMs: 30 * SECOND,
};

export interface Rate {
  limit: number;
  windowMs: number;
}

/** Rates are counted in each process. docs/server.md holds these beside real use. */
export const DEFAULT_LIMITS = {
  recordsPerAccount: 50_000,
  /** Of its records as JSON. */
  bytesPerAccount: 32 * KIB * KIB,
  pointsPerAccount: 20_000_000,
  listsAtOncePerAccount: 32,
  requestsPerAccount: { limit: 20_000, windowMs: MINUTE },
  routeReportsPerAccount: { limit: 30, windowMs: 60 * MINUTE },
  placeSearchesPerAddress: { limit: 10_000, windowMs: MINUTE },
  /** Only those that get as far as hashing a password, and wrong invitation codes. */
  signInsPerAddress: { limit: 600, windowMs: 10 * MINUTE },
  wrongPasswordsPerEmailAndAddress: { limit: 20, windowMs: 15 * MINUTE },
  wrongPasswordsPerEmail: { limit: 1000, windowMs: 15 * MINUTE },
};
export type Limits = typeof DEFAULT_LIMITS;
