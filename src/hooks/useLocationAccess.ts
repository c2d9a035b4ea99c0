import { useQuery } from '@tanstack/react-query';
import { readAccess } from '@/services/location/access';
import type { LocationAccess } from '@/services/location/accessLevel';
import { useIsInFront } from './useIsInFront';

/** No event announces a change that the learner makes in the phone's settings. */
const ASK_EVERY_MS = 2000;

export const ACCESS_KEY = ['locationAccess'];

export function useLocationAccess(enabled = true): LocationAccess | undefined {
  const refetchInterval = useIsInFront() && ASK_EVERY_MS;
  return useQuery({ queryKey: ACCESS_KEY, queryFn: readAccess, enabled, refetchInterval }).data;
}
