/** Set when the app is built. Without it no request succeeds, and Sign-in says so. */
export const serverUrl = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').trim().replace(/\/+$/, '');
