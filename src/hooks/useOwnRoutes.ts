import type { RouteReport } from '@logbook/core/api/routeReports';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { sendRouteReport } from '@/services/examRoutes';
import { useSessionStore } from '@/stores/sessionStore';
import { useLogbookQuery } from './useLogbook';

export const useOwnRoutes = () =>
  useLogbookQuery(['ownRoutes'], (logbook) => logbook.list('ownRoute'));

export const useOwnRoute = (id: string) =>
  useLogbookQuery(['ownRoute', id], (logbook) => logbook.find('ownRoute', id));

/**
 * Sends at once or fails. A line that was queued could leave long after the learner has seen it.
 */
export function useRouteReport(routeId: string) {
  const accountId = useSessionStore((session) => session.accountId);
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (report: RouteReport) => {
      if (accountId === null) throw new Error('Nobody is signed in');
      return sendRouteReport(accountId, routeId, report);
    },
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['examRoutes'] }),
  });
}
