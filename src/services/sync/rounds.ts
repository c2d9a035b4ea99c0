import { queryClient } from '../queryClient';

export const SYNC_KEY = 'sync';

/** Resolves when the rounds of sync that are under way have ended, or when the time is up. */
export async function roundsEnded(withinMs: number): Promise<void> {
  const rounds = queryClient
    .getQueryCache()
    .findAll({ queryKey: [SYNC_KEY], fetchStatus: 'fetching' });
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeUp = new Promise((resolve) => (timer = setTimeout(resolve, withinMs)));
  await Promise.race([Promise.allSettled(rounds.flatMap((round) => round.promise ?? [])), timeUp]);
  clearTimeout(timer);
}
