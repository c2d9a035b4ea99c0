import { formatDate } from '@logbook/core/format';
import type { Profile } from '@logbook/core/model/profile';
import { logbookCsv } from '@logbook/core/protocol/csv';
import { tripStart } from '@logbook/core/time/wallTime';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTexts } from '@/contexts/TextsContext';
import { useCarryOver } from '@/hooks/useCarryOver';
import { useFailureToast } from '@/hooks/useFailureToast';
import { openLogbook } from '@/services/logbook/openLogbook';
import { shareText } from '@/services/protocol/sharedFiles';
import { PermitRow } from '../deadlines/PermitRow';
import { ReplayRow } from '../replay/ReplayRow';
import { ListRow, Section } from '../ui';

export function LogbookSection({ profile }: { profile: Profile }) {
  const { t, km, language } = useTexts();
  const router = useRouter();
  const carryOver = useCarryOver().data;
  const exporting = useMutation({
    async mutationFn() {
      const logbook = await openLogbook(profile.id);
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
      <PermitRow permitDate={profile.permitDate} />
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
        chevron
        onPress={() => router.push('/carry-over')}
      />
      <ListRow
        icon="share-outline"
        title={t('protocol.files.csv')}
        busy={exporting.isPending}
        onPress={() => exporting.mutate()}
      />
      <ReplayRow />
    </Section>
  );
}
