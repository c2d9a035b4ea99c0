import { formatDate } from '@logbook/core/format';
import { logbookCsv } from '@logbook/core/protocol/csv';
import { tripStart } from '@logbook/core/time/wallTime';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTexts } from '@/contexts/TextsContext';
import { useCarryOver } from '@/hooks/useCarryOver';
import { useFailureToast } from '@/hooks/useFailureToast';
import { openLogbook } from '@/services/logbook/openLogbook';
import { shareText } from '@/services/protocol/sharedFiles';
import { Button, Icon, ListRow, Section } from '../ui';

/** The ways into the logbook from paper, and out of it to a spreadsheet. */
export function LogbookSection({ accountId }: { accountId: string }) {
  const { t, km, language } = useTexts();
  const router = useRouter();
  const carryOver = useCarryOver().data;
  const exporting = useMutation({
    async mutationFn() {
      const logbook = await openLogbook(accountId);
      const [trips, printouts, companions] = await Promise.all([
        logbook.trips(),
        logbook.list('printout'),
        logbook.list('companion'),
      ]);
      await shareText('csv', logbookCsv({ trips, printouts, companions, language }));
    },
    onError: useFailureToast('protocol.files.failed'),
  });
  return (
    <Section title={t('protocol.files.title')}>
      <ListRow
        icon="reader-outline"
        title={t('protocol.paper.title')}
        detail={
          carryOver
            ? t('protocol.paper.summary', {
                km: km(carryOver.distanceKm),
                date: formatDate(tripStart(carryOver).date, language),
              })
            : t('protocol.paper.none')
        }
        trailing={<Icon name="chevron-forward" size={18} />}
        onPress={() => router.push('/carry-over')}
      />
      <Button
        variant="raised"
        icon="share-outline"
        label={t('protocol.files.csv')}
        busy={exporting.isPending}
        onPress={() => exporting.mutate()}
      />
    </Section>
  );
}
