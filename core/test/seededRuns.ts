/** How many cases a seeded test tries: a few by default, and all in `bun run test:long`. */
export const seededRuns = (quick: number, full: number): number =>
  process.env.LONG_RUNS ? full : quick;
