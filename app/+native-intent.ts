import { SIGN_IN } from '@logbook/core/api/signIn';

/**
 * Android also gives the router the link that ends a sign-in. It belongs to expo-auth-session and
 * is no screen.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.startsWith(SIGN_IN.nativeRedirectUri)) return path;
  return initial ? '/' : null;
}
