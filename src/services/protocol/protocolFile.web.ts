/** A browser prints the protocol without a file. */
export const removeProtocolAtSignOut = (): void => undefined;
