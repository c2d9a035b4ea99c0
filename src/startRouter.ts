export function startRouter(): void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would run at once.
  require('expo-router/entry');
}
