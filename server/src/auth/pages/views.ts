import type { Language } from '@logbook/core/model/fields';
import { html as escapeValues } from 'hono/html';
import type { HtmlEscapedString } from 'hono/utils/html';
import { PASSWORD_LENGTH } from '../Accounts';
import { groupRecoveryCode, newRecoveryCode } from '../secrets';
import { ASSETS } from './assets';
import { FORM_PATHS, type FormName } from './forms';
import { translators, type PageText, type Problem } from './texts';

type Html = HtmlEscapedString;

/** Escapes every value. Hono's tag returns a promise only if it is given one. */
const html = (strings: TemplateStringsArray, ...values: unknown[]) =>
  escapeValues(strings, ...values) as Html;

export interface FormState {
  /** What was typed. A password is never sent back. */
  typed?: Partial<Record<string, string>>;
  /** By field, or under `form` for the whole. */
  problems?: Partial<Record<string, Problem>>;
}

interface Field {
  name: string;
  label: PageText;
  attributes: Html;
  hint?: PageText;
}

const email: Field = {
  name: 'email',
  label: 'email',
  attributes: html`type="email" autocomplete="username" autocapitalize="none"`,
};
const password: Field = {
  name: 'password',
  label: 'password',
  attributes: html`type="password" autocomplete="current-password"`,
};
const newPassword: Field = {
  ...password,
  hint: 'passwordHint',
  attributes: html`type="password" autocomplete="new-password"`,
};
const recoveryCode: Field = {
  name: 'recoveryCode',
  label: 'recoveryCode',
  attributes: html`inputmode="numeric" autocomplete="off"`,
};

const FORMS: Record<FormName, { fields: Field[]; links: FormName[] }> = {
  signIn: { fields: [email, password], links: ['signUp', 'recover'] },
  signUp: { fields: [email, newPassword], links: ['signIn'] },
  recover: {
    fields: [email, recoveryCode, { ...newPassword, label: 'newPassword' }],
    links: ['signIn'],
  },
};

const textsIn = (language: Language) => (key: PageText) =>
  translators[language](`page.${key}`, PASSWORD_LENGTH);

function layout(language: Language, name: FormName | 'keepCode' | 'badLink', content: Html): Html {
  const t = textsIn(language);
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t(`${name}.title`)} · ${t('appName')}</title>
        <link rel="icon" href="${ASSETS.mark}" />
        <link rel="stylesheet" href="${ASSETS.style}" />
      </head>
      <body>
        <header><img src="${ASSETS.mark}" alt="" width="28" height="28" />${t('appName')}</header>
        <main>
          <div><h1>${t(`${name}.title`)}</h1><p class="quiet">${t(`${name}.lead`)}</p></div>
          ${content}
        </main>
      </body>
    </html>`;
}

function fieldView(
  language: Language,
  { name, label, attributes, hint }: Field,
  { typed, problems }: FormState,
): Html {
  const t = textsIn(language);
  const problem = problems?.[name];
  const note = problem ? (`problem.${problem}` as const) : hint;
  return html`<div class="field">
    <label for="${name}">${t(label)}</label>
    <input id="${name}" name="${name}" ${attributes} value="${name === 'password' ? '' : typed?.[name]}" required
      aria-invalid="${String(problem !== undefined)}" ${note && html`aria-describedby="${name}-note"`} />
    ${note && html`<p id="${name}-note" ${problem ? html`class="note problem" role="alert"` : html`class="note quiet"`}>${t(note)}</p>`}
  </div>`;
}

/** `search` is the address's query, which carries the language and the app's request from page to page. */
export function formPage(
  language: Language,
  search: string,
  name: FormName,
  state: FormState = {},
): Html {
  const t = textsIn(language);
  const { fields, links } = FORMS[name];
  const addressOf = (form: FormName) => `/auth${FORM_PATHS[form]}${search}`;
  const linkTo = (form: FormName) =>
    html`<a class="action ${form === 'signUp' ? 'secondary' : ''}" href="${addressOf(form)}">${t(`${form}.link`)}</a>`;
  const problem = state.problems?.form;
  return layout(
    language,
    name,
    html`${problem && html`<p class="notice" role="alert">${t(`problem.${problem}`)}</p>`}
      <form method="post" action="${addressOf(name)}" novalidate>
        ${fields.map((field) => fieldView(language, field, state))}
        ${name !== 'signIn' && html`<input type="hidden" name="nextCode" value="${newRecoveryCode()}" />`}
        <button class="action primary">${t(`${name}.submit`)}</button>
      </form>
      <nav>${links.map(linkTo)}</nav>`,
  );
}

export function recoveryCodePage(language: Language, code: string, destination: string): Html {
  const t = textsIn(language);
  return layout(
    language,
    'keepCode',
    html`<p class="code" data-testid="recovery-code">${groupRecoveryCode(code).join(' ')}</p>
      <p class="note quiet">${t('keepCode.once')}</p>
      <a class="action primary" href="${destination}">${t('keepCode.next')}</a>`,
  );
}

/** `parameter` is the one at fault, for whoever has to mend the link. */
export const badLinkPage = (language: Language, parameter: string): Html =>
  layout(language, 'badLink', html`<p class="note quiet"><code>${parameter}</code></p>`);
