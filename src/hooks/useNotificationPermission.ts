import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { askToNotify, mayNotify } from '@/services/notifications';

export function useNotificationPermission() {
  const { data: granted, refetch } = useQuery({ queryKey: ['mayNotify'], queryFn: mayNotify });
  useEffect(() => {
    // The learner may come back from the system's settings.
    const returning = AppState.addEventListener('change', () => void refetch());
    return () => returning.remove();
  }, [refetch]);
  return {
    missing: granted === false,
    /** Resolves to whether notifications are allowed now. */
    ask: (): Promise<boolean> =>
      askToNotify()
        .catch(() => false)
        .finally(() => void refetch()),
  };
}
