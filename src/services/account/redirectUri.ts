import { SIGN_IN } from '@logbook/core/api/signIn';

export const redirectUri: string = SIGN_IN.nativeRedirectUri;
