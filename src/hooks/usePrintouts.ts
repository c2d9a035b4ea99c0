import { handedInRowOf } from '@logbook/core/protocol/handedIn';
import { useLogbookQuery } from './useLogbook';

export const usePrintouts = () =>
  useLogbookQuery(['printouts'], (logbook) => logbook.list('printout'));

/** The trip's row as the school holds it, or null. */
export const useHandedInRow = (tripId: string) =>
  useLogbookQuery(
    ['handedInRow', tripId],
    async (logbook) => handedInRowOf(tripId, await logbook.list('printout')) ?? null,
  );
