import { deriveDeadlines } from '@logbook/core/deadlines/derive';
import { useMemo } from 'react';
import { readDeadlineSources } from '@/services/deadlines/readDeadlineSources';
import { useLogbookQuery } from './useLogbook';
import { useToday } from './useToday';

/** `deadlines` is null until `query` has answered. */
export function useDeadlines() {
  const today = useToday();
  const query = useLogbookQuery(['deadlineSources'], readDeadlineSources);
  const deadlines = useMemo(
    () => (query.data ? deriveDeadlines({ ...query.data, today }) : null),
    [query.data, today],
  );
  return { deadlines, query };
}
