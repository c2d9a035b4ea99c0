import { isUnconfirmed } from '@logbook/core/recording/review';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { ReviewScreen } from '@/components/drive/ReviewScreen';
import { HandedInWarning } from '@/components/protocol/HandedInWarning';
import { Screen, Waiting } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useTrip } from '@/hooks/useLogbook';

export default function ReviewTrip() {
  const { t } = useTexts();
  const { id } = useLocalSearchParams<{ id: string }>();
  const trip = useTrip(id);
  const unconfirmed = trip.data && isUnconfirmed(trip.data) ? trip.data : null;

  // Confirmed or deleted, here or on another phone.
  const isOver = useIsFocused() && trip.data !== undefined && !unconfirmed;
  const goBack = useEffectEvent(useGoBack());
  useEffect(() => (isOver ? goBack() : undefined), [isOver]);

  if (unconfirmed)
    return (
      <>
        <ReviewScreen trip={unconfirmed} />
        <HandedInWarning tripId={id} />
      </>
    );
  return (
    <Screen title={t('stretches.review.title')}>
      <Waiting on={[trip]} />
    </Screen>
  );
}
