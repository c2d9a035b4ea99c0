import { SIGN_IN } from '@logbook/core/api/signIn';
import { maybeCompleteAuthSession } from 'expo-web-browser';

export function startRouter(): void {
  // The sign-in popup ends on a page of this app. It only hands the code to the tab that opened it,
  // which holds the database.
  const endsSignIn =
    window.location.pathname === SIGN_IN.webRedirectPath &&
    maybeCompleteAuthSession().type === 'success';

  // An import would run in the popup too.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  if (!endsSignIn) require('expo-router/entry');
}
