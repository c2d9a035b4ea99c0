import { create } from 'zustand';
import { SharedRun } from '../SharedRun';

interface RoundState {
  syncing: boolean;
  /** Of the latest round that has ended. */
  failed: boolean;
}

/** By account, for screens to watch. */
export const useRounds = create<Record<string, RoundState | undefined>>(() => ({}));

const runs = new Map<string, SharedRun<boolean>>();

/** Keeps an account's rounds from overlapping. `round` resolves to whether it succeeded. */
export function queueRound(
  accountId: string,
  round: (accountId: string) => Promise<boolean>,
): Promise<boolean> {
  const show = (state: RoundState) => useRounds.setState({ [accountId]: state });
  const run =
    runs.get(accountId) ??
    new SharedRun(async () => {
      show({ syncing: true, failed: useRounds.getState()[accountId]?.failed ?? false });
      const succeeded = await round(accountId);
      show({ syncing: false, failed: !succeeded });
      return succeeded;
    });
  runs.set(accountId, run);
  return run.run();
}

/** Resolves when no round of that account, or of any, is under way, or when the time is up. */
export async function syncAtRest(accountId?: string, withinMs?: number): Promise<void> {
  const awaited = [...runs].filter(([id]) => id === (accountId ?? id));
  let timer: ReturnType<typeof setTimeout> | undefined;
  await new Promise((resolve) => {
    if (withinMs !== undefined) timer = setTimeout(resolve, withinMs);
    void Promise.all(awaited.map(([, run]) => run.atRest())).then(resolve);
  });
  clearTimeout(timer);
}
