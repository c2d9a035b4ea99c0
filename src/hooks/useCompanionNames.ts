import { companionLabels } from '@logbook/core/profile/companionLabels';
import { useMemo } from 'react';
import { useCompanions } from './useLogbook';

/** Names by id, of deactivated companions too, since old trips still name them. */
export function useCompanionNames(): ReadonlyMap<string, string> {
  const { data } = useCompanions();
  return useMemo(() => companionLabels(data ?? []), [data]);
}
