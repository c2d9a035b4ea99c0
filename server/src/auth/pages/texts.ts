import { createTranslators, inBothLanguages, type TextKey } from '@logbook/core/translations';

const page = inBothLanguages(
  {
    appName: 'L17 Logbook',
    email: 'Email',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: 'At least %{min} characters.',
    recoveryCode: 'Recovery code',
    invitation: 'Invitation code',
    invitationHint: 'You get it from whoever runs this server, such as your driving school.',
    signIn: {
      title: 'Sign in',
      lead: 'One account for the app and the website.',
      submit: 'Sign in',
      link: 'Back to sign-in',
    },
    signUp: {
      title: 'Create account',
      lead: 'Your account keeps your trips safe, even if you lose your phone.',
      submit: 'Create account',
      link: 'Create account',
    },
    recover: {
      title: 'Reset password',
      lead: 'Enter the recovery code that you got with your account. You will be signed out on all other devices.',
      submit: 'Reset password',
      link: 'Forgot password?',
    },
    keepCode: {
      title: 'Your recovery code',
      lead: 'Write it down and keep it apart from your phone. It is the only way to reset a forgotten password.',
      once: 'It is shown only now, and replaces any earlier code.',
      next: 'Continue',
    },
    codeGone: {
      title: 'Your recovery code',
      lead: 'The code is shown only once. If you did not write it down, get a new one in the app, under Settings.',
    },
    badLink: {
      title: 'This link does not work',
      lead: 'Close this page and start signing in again from the app.',
    },
    problem: {
      email: 'Enter an email address, such as name@example.org.',
      noPassword: 'Enter your password.',
      shortPassword: 'Use at least %{min} characters.',
      longPassword: 'Use at most %{max} characters.',
      recoveryCode: 'Enter all 24 digits of the code.',
      wrongPassword: 'The email or password is wrong.',
      emailTaken: 'There is already an account with this email. Sign in instead.',
      wrongCode: 'The email or recovery code is wrong.',
      wrongInvitation: 'The invitation code is wrong.',
      staleForm: 'This form has already been sent, or was open for too long. Fill it in again.',
      serverFailed: 'Something went wrong on the server. Try again later.',
      tooManyTries: 'Too many attempts. Wait a quarter of an hour, then try again.',
    },
  },
  {
    appName: 'L17-Fahrtenbuch',
    email: 'E-Mail',
    password: 'Passwort',
    newPassword: 'Neues Passwort',
    passwordHint: 'Mindestens %{min} Zeichen.',
    recoveryCode: 'Wiederherstellungscode',
    invitation: 'Einladungscode',
    invitationHint:
      'Du bekommst ihn von der Stelle, die diesen Server betreibt, etwa deiner Fahrschule.',
    signIn: {
      title: 'Anmelden',
      lead: 'Ein Konto für die App und die Website.',
      submit: 'Anmelden',
      link: 'Zurück zur Anmeldung',
    },
    signUp: {
      title: 'Konto erstellen',
      lead: 'Mit deinem Konto bleiben deine Fahrten erhalten, auch wenn du dein Handy verlierst.',
      submit: 'Konto erstellen',
      link: 'Konto erstellen',
    },
    recover: {
      title: 'Passwort zurücksetzen',
      lead: 'Gib den Wiederherstellungscode ein, den du mit deinem Konto bekommen hast. Auf allen anderen Geräten wirst du abgemeldet.',
      submit: 'Passwort zurücksetzen',
      link: 'Passwort vergessen?',
    },
    keepCode: {
      title: 'Wieder\u00adherstellungs\u00adcode',
      lead: 'Schreib ihn auf und bewahre ihn getrennt von deinem Handy auf. Nur damit kannst du ein vergessenes Passwort zurücksetzen.',
      once: 'Er wird nur jetzt angezeigt und ersetzt jeden früheren Code.',
      next: 'Weiter',
    },
    codeGone: {
      title: 'Wieder\u00adherstellungs\u00adcode',
      lead: 'Der Code wird nur einmal angezeigt. Wenn du ihn nicht aufgeschrieben hast, hol dir in den Einstellungen der App einen neuen.',
    },
    badLink: {
      title: 'Dieser Link funktioniert nicht',
      lead: 'Schließ diese Seite und starte die Anmeldung noch einmal in der App.',
    },
    problem: {
      email: 'Gib eine E-Mail-Adresse ein, zum Beispiel name@example.org.',
      noPassword: 'Gib dein Passwort ein.',
      shortPassword: 'Verwende mindestens %{min} Zeichen.',
      longPassword: 'Verwende höchstens %{max} Zeichen.',
      recoveryCode: 'Gib alle 24 Ziffern des Codes ein.',
      wrongPassword: 'E-Mail oder Passwort ist falsch.',
      emailTaken: 'Mit dieser E-Mail gibt es schon ein Konto. Melde dich damit an.',
      wrongCode: 'E-Mail oder Wiederherstellungscode ist falsch.',
      wrongInvitation: 'Der Einladungscode ist falsch.',
      staleForm:
        'Dieses Formular wurde schon gesendet oder war zu lange offen. Füll es noch einmal aus.',
      serverFailed: 'Am Server ist etwas schiefgegangen. Versuch es später noch einmal.',
      tooManyTries: 'Zu viele Versuche. Warte eine Viertelstunde und versuch es dann noch einmal.',
    },
  },
);

export type PageText = TextKey<typeof page.en>;
export type Problem = keyof typeof page.en.problem;

export const isProblem = (name: string | undefined): name is Problem =>
  Object.hasOwn(page.en.problem, name ?? '');

export const translators = createTranslators({ page });
