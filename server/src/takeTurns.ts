import { Mutex } from 'async-mutex';

/** Makes a function that runs the work of each key, such as an account, one piece at a time. */
export function takeTurns() {
  const locks = new Map<string, Mutex>();
  return async <Result>(key: string, work: () => Promise<Result>): Promise<Result> => {
    const lock = locks.get(key) ?? new Mutex();
    locks.set(key, lock);
    try {
      return await lock.runExclusive(work);
    } finally {
      if (!lock.isLocked() && locks.get(key) === lock) locks.delete(key);
    }
  };
}
