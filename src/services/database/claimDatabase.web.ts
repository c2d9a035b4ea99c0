/**
 * Long enough for a reloading page to let go, short enough that a second tab learns of the first at
 * once.
 */
const WAIT_MS = 2000;

let held = false;

/**
 * Only one tab can open the database, so each asks for a lock first and holds it until it closes.
 */
export function claimDatabase(): Promise<boolean> {
  if (held) return Promise.resolve(true);
  return new Promise((resolve) => {
    navigator.locks
      .request('logbook-database', { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        held = true;
        resolve(true);
        // Asks the browser not to evict trips that have not synced yet.
        void navigator.storage.persist();
        return new Promise<never>(() => undefined);
      })
      .catch(() => resolve(false));
  });
}
