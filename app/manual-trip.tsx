import { prefilled, prefillSchema, sameWay, wayBack } from '@logbook/core/tripForm/prefill';
import { emptyTripText } from '@logbook/core/tripForm/trip';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ManualTripLink } from '@/components/tripForm/manualTripHref';
import { TripForm } from '@/components/tripForm/TripForm';
import { Screen, Waiting } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useCars } from '@/hooks/useCars';
import { useGoBack } from '@/hooks/useGoBack';
import { useCompanions, useProfile, useTrip } from '@/hooks/useLogbook';
import { useToday } from '@/hooks/useToday';

export default function ManualTrip() {
  const { t, language } = useTexts();
  const router = useRouter();
  const goBack = useGoBack();
  const today = useToday();
  const { again, returnOf, afterSave, ...params } = useLocalSearchParams<ManualTripLink>();
  const earlier = useTrip(String(again ?? returnOf ?? ''));
  const [profile, companions, cars] = [useProfile(), useCompanions(), useCars()];
  const title = t('tripForm.addTitle');
  if (!profile.data || !companions.data || !cars.data || earlier.data === undefined) {
    return (
      <Screen title={title}>
        <Waiting on={[profile, companions, cars, earlier]} />
      </Screen>
    );
  }

  const prefill = prefillSchema.parse(params);
  const way = earlier.data && (again ? sameWay : wayBack)(earlier.data, language);
  const active = companions.data.filter((companion) => companion.active);
  const named = active.find(({ id }) => id === (prefill.companionId ?? way?.companionId));
  const companionId = (named ?? (active.length === 1 ? active[0] : undefined))?.id ?? '';
  const plate = way?.plate || cars.data.plateFor(companionId);
  return (
    <TripForm
      title={title}
      initial={{ ...prefilled({ ...emptyTripText(today), ...way, plate }, prefill), companionId }}
      courseDate={profile.data.courseDate}
      companions={companions.data}
      cars={cars.data}
      onSaved={afterSave === 'back' ? goBack : () => router.dismissTo('/history')}
    />
  );
}
