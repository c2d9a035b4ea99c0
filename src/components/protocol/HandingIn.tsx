import { formatDate, formatWhole } from '@logbook/core/format';
import type { Printout } from '@logbook/core/model/printout';
import { inSequence, nextSequence } from '@logbook/core/protocol/handedIn';
import { randomUUID } from 'expo-crypto';
import { useTexts } from '@/contexts/TextsContext';
import { useLogbookEdit, useLogbookQuery } from '@/hooks/useLogbook';
import { handIn, readLatestPdf, takeBack, type CreatedPdf } from '@/services/protocol/printouts';
import { Button, ListRow, Notice, Section } from '../ui';

/** The latest PDF, until it is marked as handed in, and the printouts that have been. */
export function HandingIn({ printouts }: { printouts: readonly Printout[] }) {
  const { t, km, language } = useTexts();
  const pdf = useLogbookQuery(['latestPdf'], readLatestPdf).data;
  const marking = useLogbookEdit((logbook, made: CreatedPdf) => handIn(logbook, made, randomUUID));
  const undoing = useLogbookEdit(takeBack);
  const titleOf = ({ printedOn }: CreatedPdf) =>
    t('protocol.handIn.printout', { date: formatDate(printedOn, language) });
  const contentOf = ({ rows: { length: count }, totalKm }: CreatedPdf) =>
    t('protocol.handIn.content', { count, number: formatWhole(count, language), km: km(totalKm) });
  const newestFirst = inSequence(printouts).reverse();
  return (
    <>
      {pdf && pdf.sequence >= nextSequence(printouts) && (
        <Notice title={titleOf(pdf)} text={`${contentOf(pdf)}. ${t('protocol.handIn.why')}`}>
          <Button
            variant="raised"
            label={t('protocol.handIn.mark')}
            busy={marking.isPending}
            onPress={() => marking.mutate(pdf)}
          />
        </Notice>
      )}
      {printouts.length > 0 && (
        <Section title={t('protocol.handIn.title')}>
          {newestFirst.map((printout, index) => (
            <ListRow
              key={printout.id}
              testID="printout"
              icon="checkmark-done-outline"
              title={titleOf(printout)}
              detail={contentOf(printout)}
              // Later printouts build on the earlier ones, so they are undone first.
              trailing={
                index === 0 && (
                  <Button
                    variant="plain"
                    label={t('protocol.handIn.undo')}
                    busy={undoing.isPending}
                    onPress={() => undoing.mutate(printout)}
                  />
                )
              }
            />
          ))}
        </Section>
      )}
    </>
  );
}
