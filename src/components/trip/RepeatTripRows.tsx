import { useRouter } from 'expo-router';
import { manualTripHref } from '@/components/tripForm/manualTripHref';
import { ListRow } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';

/** Each opens a manual trip that is prefilled from this one. */
export function RepeatTripRows({ tripId }: { tripId: string }) {
  const { t } = useTexts();
  const router = useRouter();
  return (
    <>
      <ListRow
        chevron
        icon="repeat"
        title={t('tripForm.again')}
        onPress={() => router.navigate(manualTripHref({ again: tripId }))}
      />
      <ListRow
        chevron
        icon="return-down-back"
        title={t('tripForm.returnTrip')}
        onPress={() => router.navigate(manualTripHref({ returnOf: tripId }))}
      />
    </>
  );
}
