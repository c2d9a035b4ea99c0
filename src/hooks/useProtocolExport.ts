import type { Printout } from '@logbook/core/model/printout';
import {
  ALL_TRIPS,
  isOnTwoPapers,
  periodOf,
  protocolEntries,
  untoldSharedNumbers,
  type DateRange,
} from '@logbook/core/protocol/entries';
import { protocolHtml } from '@logbook/core/protocol/html';
import type { QuerySources } from '@logbook/core/protocol/queries';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTexts } from '@/contexts/TextsContext';
import { createdPdf, rememberPdf } from '@/services/protocol/printouts';
import { shareProtocol } from '@/services/protocol/shareProtocol';
import { useFailureToast } from './useFailureToast';
import { useLogbookEdit } from './useLogbook';
import { useToday } from './useToday';

export interface ProtocolSources extends QuerySources {
  printouts: readonly Printout[];
}

/**
 * What is selected, what it holds, and the making of its PDF. An end that the learner has not set
 * follows the first or last trip.
 */
export function useProtocolExport({ trips, printouts, profile, companions }: ProtocolSources) {
  const { language } = useTexts();
  const today = useToday();
  const [chosen, setChosen] = useState<Partial<DateRange> | 'new'>({});
  const onlyNew = chosen === 'new' && printouts.length > 0;
  const dates = chosen === 'new' ? {} : chosen;
  const all = useMemo(() => protocolEntries(trips, ALL_TRIPS, printouts), [trips, printouts]);
  const whole = useMemo(() => periodOf(all.entries), [all]);
  const { from = whole.from, to = whole.to } = dates;
  const content = useMemo(() => {
    if (onlyNew) return protocolEntries(trips, 'new', printouts);
    if (from === whole.from && to === whole.to) return all;
    return protocolEntries(trips, { from, to }, printouts);
  }, [trips, printouts, onlyNew, from, to, whole, all]);

  const remembering = useLogbookEdit(rememberPdf);
  const creating = useMutation({
    async mutationFn() {
      const html = protocolHtml({ ...content, profile, companions, language });
      // Before the share sheet, from which the app may not come back.
      remembering.mutate(createdPdf(content, printouts, today));
      await shareProtocol(html);
    },
    onError: useFailureToast('protocol.failed'),
  });

  return {
    onlyNew,
    range: { from, to },
    narrowed: !onlyNew && content.entries.length < all.entries.length,
    choose: (change: Partial<DateRange>) => setChosen({ ...dates, ...change }),
    chooseAll: () => setChosen({}),
    chooseNew: () => setChosen('new'),
    content,
    sharedNumbers: untoldSharedNumbers(all.entries),
    rowsOnTwoPapers: all.entries.filter(isOnTwoPapers).length,
    creating,
  };
}
