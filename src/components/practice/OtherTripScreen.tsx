import { StartTripButton } from '@/components/drive/StartTripButton';
import { EmptyState, Screen } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';

export function OtherTripScreen() {
  const { t } = useTexts();
  return (
    <Screen title={t('examRoutes.title')} footer={<StartTripButton />}>
      <EmptyState
        icon="car-outline"
        title={t('examRoutes.otherTrip.title')}
        text={t('examRoutes.otherTrip.text')}
      />
    </Screen>
  );
}
