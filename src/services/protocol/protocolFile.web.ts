// A browser prints the protocol without a file, so there is none to remove at sign-out.
export {};
