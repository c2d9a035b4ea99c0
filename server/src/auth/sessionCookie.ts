import type { Context } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { SESSION_SECONDS } from './Accounts';

const NAME = 'logbook_session';

/** Behind HTTPS the `__Host-` prefix makes the cookie secure, and keeps a sibling domain from setting it. */
const prefixFor = (c: Context) =>
  String(c.get('origin')).startsWith('https:') ? 'host' : undefined;

export const readSessionCookie = (c: Context) => getCookie(c, NAME, prefixFor(c));

export const writeSessionCookie = (c: Context, token: string) =>
  setCookie(c, NAME, token, {
    prefix: prefixFor(c),
    httpOnly: true,
    sameSite: 'Lax',
    maxAge: SESSION_SECONDS,
  });

export const clearSessionCookie = (c: Context) => deleteCookie(c, NAME, { prefix: prefixFor(c) });
