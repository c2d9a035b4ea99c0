import { outlookOf } from '@logbook/core/deadlines/outlook';
import { useMemo } from 'react';
import { readDeadlineSources } from '@/services/deadlines/readDeadlineSources';
import { useLogbookQuery } from './useLogbook';
import { useToday } from './useToday';

export const useDeadlineSources = () => useLogbookQuery(['deadlineSources'], readDeadlineSources);

/** The total, the deadlines and the forecast. `outlook` is null until `query` has answered. */
export function useOutlook() {
  const today = useToday();
  const query = useDeadlineSources();
  const outlook = useMemo(
    () => (query.data ? outlookOf({ ...query.data, today }) : null),
    [query.data, today],
  );
  return { outlook, query };
}
