import { formatStopwatch } from '@logbook/core/format';
import { useRouter } from 'expo-router';
import { ListRow } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useOpenTrip, wholeView } from '@/hooks/useOpenTrip';
import { tripHref } from './tripHref';
import { TripNotices } from './TripNotices';

export function OpenTripBanner() {
  const { t, km } = useTexts();
  const router = useRouter();
  const view = useOpenTrip(wholeView);
  if (!view) return null;
  const { end, startAt } = view.recording;
  return (
    <>
      {!view.isInterrupted && (
        <ListRow
          icon={end ? 'pause' : 'radio-button-on'}
          title={t(end ? 'home.waiting' : 'home.running', { km: km(view.km) })}
          detail={end ? t('home.waitingDetail') : formatStopwatch(view.endAt - startAt)}
          chevron
          onPress={() => router.navigate(tripHref(view.recording))}
        />
      )}
      <TripNotices view={view} />
    </>
  );
}
