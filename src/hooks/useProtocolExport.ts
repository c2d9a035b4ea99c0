import type { Trip } from '@logbook/core/model/trip';
import { ALL_TRIPS, protocolEntries, type DateRange } from '@logbook/core/protocol/entries';
import { protocolHtml, type Protocol } from '@logbook/core/protocol/html';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTexts } from '@/contexts/TextsContext';
import { reportError } from '@/services/crashReports';
import { shareProtocol } from '@/services/protocol/shareProtocol';
import { showToast } from '@/stores/toastStore';

export interface ProtocolSources extends Pick<Protocol, 'profile' | 'companions'> {
  trips: readonly Trip[];
}

/** The date range, what it holds, and the making of its PDF. An end that the learner has not set follows the first or last trip. */
export function useProtocolExport({ trips, profile, companions }: ProtocolSources) {
  const { t, language } = useTexts();
  const [chosen, setChosen] = useState<Partial<DateRange>>({});
  const all = useMemo(() => protocolEntries(trips, ALL_TRIPS).entries, [trips]);
  const { from = all[0]?.date ?? '', to = all.at(-1)?.date ?? '' } = chosen;
  const content = useMemo(() => protocolEntries(trips, { from, to }), [trips, from, to]);

  const creating = useMutation({
    mutationFn: () => shareProtocol(protocolHtml({ ...content, profile, companions, language })),
    onError: (error) => {
      reportError(error);
      showToast(t('protocol.failed'), 'danger');
    },
  });

  return {
    range: { from, to },
    narrowed: content.entries.length < all.length,
    choose: (change: Partial<DateRange>) => setChosen((before) => ({ ...before, ...change })),
    chooseAll: () => setChosen({}),
    content,
    creating,
  };
}
