import { formatDate } from '@logbook/core/format';
import type { UnconfirmedTrip } from '@logbook/core/recording/review';
import { tripStart } from '@logbook/core/time/wallTime';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { SavedPractice } from '@/components/practice/SavedPractice';
import { Button, Label, Notice } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useLogbookQuery } from '@/hooks/useLogbook';
import { unconfirmedTrips } from '@/services/recorder/reviews';

/** The latest trip that saved itself, on any of the learner's phones, until it is confirmed. */
export function AutomaticSaveNotice() {
  const { t } = useTexts();
  const [latest, ...earlier] = useLogbookQuery(['unconfirmedTrips'], unconfirmedTrips).data ?? [];
  if (!latest) return null;
  return (
    <ReviewNotice trip={latest}>
      {latest.source === 'practice' && <SavedPractice trip={latest} />}
      {earlier.length > 0 && (
        <Label variant="small" centred>
          {t('stretches.review.more', { count: earlier.length })}
        </Label>
      )}
    </ReviewNotice>
  );
}

export function ReviewNotice({ trip, children }: { trip: UnconfirmedTrip; children?: ReactNode }) {
  const { t, km, language } = useTexts();
  const router = useRouter();
  const { date, time } = tripStart(trip);
  const why = t(`liveTrip.ended.${trip.unconfirmed.endedBy}`);
  return (
    <Notice
      title={t('liveTrip.ended.title', { km: km(trip.distanceKm) })}
      text={`${formatDate(date, language)}, ${time}. ${why}`}
    >
      <Button
        variant="raised"
        label={t('stretches.review.open')}
        onPress={() => router.navigate(`/review/${trip.id}`)}
      />
      {children}
    </Notice>
  );
}
