import { useRouter } from 'expo-router';
import { manualTripHref } from '@/components/tripForm/manualTripHref';
import { Button } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';

/** Each opens a manual trip that is prefilled from this one. */
export function RepeatTripButtons({ tripId }: { tripId: string }) {
  const { t } = useTexts();
  const router = useRouter();
  return (
    <>
      <Button
        variant="raised"
        icon="repeat"
        label={t('tripForm.again')}
        onPress={() => router.navigate(manualTripHref({ again: tripId }))}
      />
      <Button
        variant="raised"
        icon="return-down-back"
        label={t('tripForm.returnTrip')}
        onPress={() => router.navigate(manualTripHref({ returnOf: tripId }))}
      />
    </>
  );
}
