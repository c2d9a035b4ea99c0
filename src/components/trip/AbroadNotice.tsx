import { isAbroad } from '@logbook/core/border/abroad';
import type { Trip } from '@logbook/core/model/trip';
import { Notice } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';

type AbroadNoticeProps = Pick<Trip, 'kmAbroad'> &
  Partial<Pick<Trip, 'startCoordinate' | 'endCoordinate'>>;

/** Says what lay outside Austria. Where no track tells the km, an end that is abroad is named. */
export function AbroadNotice({ kmAbroad, startCoordinate, endCoordinate }: AbroadNoticeProps) {
  const { t, km } = useTexts();
  const endsAbroad =
    kmAbroad === null && [startCoordinate, endCoordinate].some((end) => end && isAbroad(end));
  if (!kmAbroad && !endsAbroad) return null;
  return (
    <Notice
      tone="caution"
      title={kmAbroad ? t('map.abroad.km', { km: km(kmAbroad) }) : t('map.abroad.end')}
      text={t('map.abroad.text')}
    />
  );
}
