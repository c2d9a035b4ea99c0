import { skipToken, useQuery } from '@tanstack/react-query';
import { readJournal } from '@/services/diagnostics/journal';
import { useSessionStore } from '@/stores/sessionStore';

/** What this phone did to the app during a trip. Undefined until it has been read. */
export function useJournal(tripId: string) {
  const accountId = useSessionStore((session) => session.accountId);
  return useQuery({
    queryKey: ['journal', accountId, tripId],
    queryFn: accountId === null ? skipToken : () => readJournal({ accountId, tripId }),
    gcTime: 0,
  }).data;
}
