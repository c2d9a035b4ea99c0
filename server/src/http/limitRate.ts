import { setTimeout } from 'node:timers/promises';
import type { Context, MiddlewareHandler } from 'hono';
import { rateLimiter } from 'hono-rate-limiter';
import { ApiFailure } from '../ApiFailure';
import type { Rate } from '../limits';
import { takeTurns } from '../takeTurns';
import type { Open } from './context';

export const limitRate = <Env extends Open>(
  rate: Rate,
  keyGenerator: (c: Context<Env>) => string,
) =>
  rateLimiter<Env>({
    ...rate,
    keyGenerator,
    handler() {
      throw new ApiFailure(
        'rate_limited',
        'Too many requests. Try again after the seconds in Retry-After.',
      );
    },
  });

/** About one ordinary request, which takes several turns of the event loop on PostgreSQL. */
const PAUSE_MS = 4;

/** Lets a burst from one address in one at a time, with other callers heard in between. */
export function paceByAddress(): MiddlewareHandler<Open> {
  const inTurn = takeTurns();
  return async (c, next) => {
    await inTurn(c.var.address, () => setTimeout(PAUSE_MS));
    await next();
  };
}
