import type { TripDetails } from '@logbook/core/model/trip';
import type { TripView } from '@logbook/core/recording/tripView';
import type { TripWarning } from '@logbook/core/tripForm/warnings';
import { overlappingTrip } from '@logbook/core/tripForm/times';
import { useTexts } from '@/contexts/TextsContext';
import { showToast } from '@/stores/toastStore';
import { useTrips } from './useLogbook';
import type { TripActions } from './useTripActions';

/** Saving an open trip, and the reasons to ask the learner first. */
export function useTripSaving(view: TripView) {
  const { t, km } = useTexts();
  const trips = useTrips();

  async function findWarnings(): Promise<TripWarning[]> {
    const { tripId: id, simulated } = view.recording;
    // A replay is given made-up times, so an overlap says nothing.
    const others = simulated ? [] : (trips.data ?? (await trips.refetch()).data ?? []);
    const other = overlappingTrip({ id, startAt: view.startAt, endAt: view.endAt }, others);
    const warnings: TripWarning[] = other ? [{ kind: 'overlap', other }] : [];
    return view.isShort ? [...warnings, { kind: 'short' }] : warnings;
  }

  async function save(details: TripDetails, write: TripActions['save']): Promise<boolean> {
    const saved = await write(details);
    if (saved) showToast(t('liveTrip.ended.title', { km: km(view.km) }));
    return saved;
  }

  return { findWarnings, save };
}
