import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useOutletContext } from 'react-router';
import { loadAccount, signOut, type Logbook, type AccountState } from '../services/api';

const queryKey = ['account'];

/** Loads once, and again when the tab comes back to the front. */
export const useAccount = () =>
  useQuery({ queryKey, queryFn: loadAccount, refetchOnMount: false, retryOnMount: false });

/** For the pages inside `LogbookLayout`. */
export const useLogbook = () => useOutletContext<Logbook>();

export function useSignOut() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: signOut,
    async onSuccess() {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<AccountState>(queryKey, { state: 'signedOut' });
    },
  });
}
