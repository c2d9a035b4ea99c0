import { formatDate, formatWhole } from '@logbook/core/format';
import type { Printout } from '@logbook/core/model/printout';
import { inSequence } from '@logbook/core/protocol/handedIn';
import { randomUUID } from 'expo-crypto';
import { useTexts } from '@/contexts/TextsContext';
import { useLogbookEdit, useLogbookQuery } from '@/hooks/useLogbook';
import { handIn, readUnmarkedPdf, takeBack, type CreatedPdf } from '@/services/protocol/printouts';
import { Button, ListRow, Notice, Section } from '../ui';

function useDescription() {
  const { t, km, language } = useTexts();
  return ({ printedOn, rows: { length: count }, totalKm }: CreatedPdf) => ({
    title: t('protocol.handIn.printout', { date: formatDate(printedOn, language) }),
    detail: t('protocol.handIn.content', {
      count,
      number: formatWhole(count, language),
      km: km(totalKm),
    }),
  });
}

export function UnmarkedPdf() {
  const { t } = useTexts();
  const describe = useDescription();
  const pdf = useLogbookQuery(['unmarkedPdf'], readUnmarkedPdf).data;
  const marking = useLogbookEdit((logbook, made: CreatedPdf) => handIn(logbook, made, randomUUID));
  if (!pdf) return null;
  const { title, detail } = describe(pdf);
  return (
    <Notice title={title} text={`${detail}. ${t('protocol.handIn.why')}`}>
      <Button
        variant="raised"
        label={t('protocol.handIn.mark')}
        busy={marking.isPending}
        onPress={() => marking.mutate(pdf)}
      />
    </Notice>
  );
}

export function HandedInList({ printouts }: { printouts: readonly Printout[] }) {
  const { t } = useTexts();
  const describe = useDescription();
  const undoing = useLogbookEdit(takeBack);
  const oldestFirst = inSequence(printouts);
  // Later printouts build on the earlier ones, so they are undone first.
  const latest = oldestFirst.at(-1);
  if (!latest) return null;
  return (
    <Section title={t('protocol.handIn.title')}>
      {oldestFirst.map((printout) => (
        <ListRow
          key={printout.id}
          testID="printout"
          icon="checkmark-done-outline"
          {...describe(printout)}
        />
      ))}
      <Button
        variant="plain"
        label={t('protocol.handIn.undo')}
        busy={undoing.isPending}
        onPress={() => undoing.mutate(latest)}
      />
    </Section>
  );
}
