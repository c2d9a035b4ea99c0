import type { MiddlewareHandler } from 'hono';
import { signedOut } from '../ApiFailure';
import { refuseCrossSiteWrite } from '../http/caller';
import type { Guarded, Services } from '../http/context';
import { sessionCookie } from './cookies';

/**
 * The browser build also sends the website's cookie, which may be someone else's. So a dead bearer
 * token never falls back to it.
 */
export function requireSession({ accounts }: Services): MiddlewareHandler<Guarded> {
  return async (c, next) => {
    const authorization = c.req.header('Authorization');
    const token =
      authorization === undefined
        ? sessionCookie.read(c)
        : /^Bearer +(\S+)$/i.exec(authorization)?.[1];
    const session = token && (await accounts.sessions.find(token));
    if (!session) throw signedOut(token ? await accounts.sessions.whyEnded(token) : undefined);
    if (authorization === undefined) refuseCrossSiteWrite(c);
    c.set('session', session);
    c.set('userId', session.account.id);
    await next();
  };
}
