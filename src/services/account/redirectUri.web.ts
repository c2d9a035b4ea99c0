import { SIGN_IN } from '@logbook/core/api/signIn';

export const redirectUri = window.location.origin + SIGN_IN.webRedirectPath;
