import { Mutex } from 'async-mutex';

/** Makes a function that runs each account's work one piece at a time. */
export function accountTurns() {
  const locks = new Map<string, Mutex>();
  return async <Result>(userId: string, work: () => Promise<Result>): Promise<Result> => {
    const lock = locks.get(userId) ?? new Mutex();
    locks.set(userId, lock);
    try {
      return await lock.runExclusive(work);
    } finally {
      if (!lock.isLocked() && locks.get(userId) === lock) locks.delete(userId);
    }
  };
}
