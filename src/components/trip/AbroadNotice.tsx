import { endsAbroad, type TripEnds } from '@logbook/core/border/abroad';
import { Notice } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';

/** Says what lay outside Austria. Where no track tells the km, an end that is abroad is named. */
export function AbroadNotice(trip: TripEnds) {
  const { t, km } = useTexts();
  const { kmAbroad } = trip;
  if (!kmAbroad && !endsAbroad(trip)) return null;
  return (
    <Notice
      tone="caution"
      title={kmAbroad ? t('map.abroad.km', { km: km(kmAbroad) }) : t('map.abroad.end')}
      text={t('map.abroad.text')}
    />
  );
}
