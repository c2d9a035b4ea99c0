import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useOutletContext } from 'react-router';
import { loadVisit, signOut, type Logbook, type Visit } from '../services/api';

const queryKey = ['visit'];

/** Loads once, and again when the tab comes back to the front. */
export const useVisit = () =>
  useQuery({ queryKey, queryFn: loadVisit, refetchOnMount: false, retryOnMount: false });

/** For the pages inside `LogbookLayout`. */
export const useLogbook = () => useOutletContext<Logbook>();

export function useSignOut() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: signOut,
    async onSuccess() {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<Visit>(queryKey, { state: 'signedOut' });
    },
  });
}
