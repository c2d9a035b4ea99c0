import { SIGN_IN } from '@logbook/core/api/signIn';
import { LANGUAGES, type Language } from '@logbook/core/model/fields';
import { Hono, type Context, type MiddlewareHandler } from 'hono';
import { rateLimiter } from 'hono-rate-limiter';
import { languageDetector } from 'hono/language';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { z } from 'zod';
import { refuseCrossSiteWrite } from '../../http/caller';
import type { Open, Services } from '../../http/context';
import { authorizationSchema, issueCode, type Authorization } from '../codeFlow';
import { hashSecret } from '../secrets';
import { writeSessionCookie } from '../sessionCookie';
import {
  FORM_PATHS,
  normalEmail,
  problemsByField,
  recoverSchema,
  signInSchema,
  signUpSchema,
  type FormName,
} from './forms';
import type { Problem } from './texts';
import { badLinkPage, formPage, recoveryCodePage, type FormState } from './views';

interface PageRequest extends Open {
  Variables: Open['Variables'] & {
    language: Language;
    /** The app's request. Without one, the visitor has come from the website. */
    authorization: Authorization | undefined;
    typed: Partial<Record<string, string>>;
  };
}

const AUTHORIZE_PATH = SIGN_IN.authorizePath.replace('/auth', '');

/** The pages run no script. `form-action` also covers the redirect that answers a form, so it names the app's scheme. */
const CONTENT_POLICY =
  "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; base-uri 'none'; frame-ancestors 'none'; " +
  `form-action 'self' ${new URL(SIGN_IN.nativeRedirectUri).protocol}`;

const detectLanguage = languageDetector({
  supportedLanguages: [...LANGUAGES],
  fallbackLanguage: 'de',
  order: ['querystring', 'header'],
  lookupQueryString: SIGN_IN.languageParameter,
  caches: false,
});

const readPageRequest: MiddlewareHandler<PageRequest> = async (c, next) => {
  c.header('Content-Security-Policy', CONTENT_POLICY);
  refuseCrossSiteWrite(c);
  if (c.req.path === SIGN_IN.authorizePath || c.req.query('client_id') !== undefined) {
    const { data, error } = authorizationSchema(c.var.origin).safeParse(c.req.query());
    if (error) return c.html(badLinkPage(c.var.language, String(error.issues[0]?.path[0])), 400);
    c.set('authorization', data);
  }
  c.set('typed', Object.fromEntries(new URLSearchParams(await c.req.text())));
  return next();
};

function showForm(
  c: Context<PageRequest>,
  name: FormName,
  problems: FormState['problems'] = {},
  status: ContentfulStatusCode = 200,
): Response {
  return c.html(
    formPage(c.var.language, new URL(c.req.url).search, name, { typed: c.var.typed, problems }),
    status,
  );
}

/** The server's own sign-in, sign-up and recovery pages, for the app and the website alike. */
export function signInPages({ db, accounts, limits }: Services): Hono<PageRequest> {
  const pages = new Hono<PageRequest>();

  /** Hands the session to whoever asked for it, and returns where to go next. */
  async function deliver(c: Context<PageRequest>, token: string): Promise<string> {
    if (c.var.authorization) return issueCode(db, c.var.authorization, token);
    writeSessionCookie(c, token);
    return '/';
  }

  function addForm<Values extends { email: string; nextCode?: string }>(
    name: FormName,
    schema: z.ZodType<Values>,
    refusal: Problem,
    enter: (values: Values) => Promise<string | null>,
  ) {
    pages.get(FORM_PATHS[name], (c) => showForm(c, name));
    pages.post(FORM_PATHS[name], async (c) => {
      const { data, error } = schema.safeParse(c.var.typed);
      if (error) return showForm(c, name, problemsByField(error), 400);
      const token = await enter(data);
      if (!token) return showForm(c, name, { form: refusal }, 422);
      const destination = await deliver(c, token);
      return data.nextCode
        ? c.html(recoveryCodePage(c.var.language, data.nextCode, destination))
        : c.redirect(destination, 303);
    });
  }

  // Recovery is left out: its code cannot be guessed, and it lets the owner in while someone else uses up the attempts.
  const limitGuessing = rateLimiter<PageRequest>({
    ...limits.wrongPasswordsPerEmail,
    keyGenerator: (c) => hashSecret(normalEmail(c.var.typed.email ?? '')),
    skipSuccessfulRequests: true,
    requestWasSuccessful: (c) => c.res.status !== 422,
    handler: (c) => showForm(c, 'signIn', { form: 'tooManyTries' }, 429),
  });

  for (const path of [AUTHORIZE_PATH, ...Object.values(FORM_PATHS)])
    pages.use(path, detectLanguage, readPageRequest);
  pages.on('POST', [FORM_PATHS.signIn, FORM_PATHS.signUp], limitGuessing);
  pages.get(AUTHORIZE_PATH, (c) => showForm(c, 'signIn'));
  addForm('signIn', signInSchema, 'wrongPassword', (values) => accounts.signIn(values));
  addForm('signUp', signUpSchema, 'emailTaken', (values) =>
    accounts.signUp(values, values.nextCode),
  );
  addForm('recover', recoverSchema, 'wrongCode', (values) =>
    accounts.recover(values, values.recoveryCode, values.nextCode),
  );
  return pages;
}
