import { matchQuery, QueryClient, type QueryCacheNotifyEvent } from '@tanstack/react-query';
import { onLogbookChange } from './logbook/changes';

// By default all work would wait while offline. Local work must go on, and a request should fail
// and say so.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

const LOGBOOK = 'logbook';
export const logbookKey = (accountId: string) => [LOGBOOK, accountId] as const;

/**
 * A screen that saves closes before it has read again. What it leaves behind is outdated, and the
 * next form would take its first values from that, such as the car before the last.
 */
function dropIfOutdatedAndUnseen({ type, query }: QueryCacheNotifyEvent): void {
  if (type !== 'observerRemoved' && type !== 'updated') return;
  const isOutdated = query.state.isInvalidated && matchQuery({ queryKey: [LOGBOOK] }, query);
  if (isOutdated && query.getObserversCount() === 0) queryClient.getQueryCache().remove(query);
}

async function readAgain(accountId: string): Promise<void> {
  const queryKey = logbookKey(accountId);
  // A screen that opens next would otherwise show the old total until its read has answered.
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  // Invalidating leaves a first read running, which may have begun before the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Screens read nothing until they can be seen: Android would queue each update until then. */
export function refreshQueriesOnChange(whenInFront = (work: () => void) => work()): void {
  queryClient.getQueryCache().subscribe(dropIfOutdatedAndUnseen);
  const waiting = new Set<string>();
  onLogbookChange(({ accountId }) => {
    if (waiting.has(accountId)) return;
    waiting.add(accountId);
    whenInFront(() => {
      waiting.delete(accountId);
      void readAgain(accountId);
    });
  });
}
