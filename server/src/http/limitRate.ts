import type { Context } from 'hono';
import { rateLimiter } from 'hono-rate-limiter';
import { ApiFailure } from '../ApiFailure';
import type { Rate } from '../limits';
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
