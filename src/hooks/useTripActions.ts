import type { Answer } from '@logbook/core/model/marks';
import type { TripDetails } from '@logbook/core/model/trip';
import { routeText, type Route } from '@logbook/core/places/routeText';
import type { Amendment } from '@logbook/core/recording/recording';
import { useTexts } from '@/contexts/TextsContext';
import { showToast } from '@/stores/toastStore';
import { useLogbookEdit } from './useLogbook';
import { currentOpenTrip, useRecorder } from './useOpenTrip';

/** What a summary can do, to the open trip or to a saved one under review. */
export interface TripActions {
  /** Names that saving keeps in place of the measured ones. */
  keptPlaces?: () => Partial<Route>;
  amend: (amendment: Amendment) => void;
  answer: (answer: Answer) => void;
  /** Resolves to whether the trip is in the logbook. */
  save: (details: TripDetails) => Promise<boolean>;
}

export function useTripActions(): TripActions {
  const { t, km } = useTexts();
  const { mutate: announceSaved } = useLogbookEdit(async (logbook, tripId: string) => {
    const saved = await logbook.find('trip', tripId);
    if (!saved) return;
    const trip = [km(saved.distanceKm), routeText(saved)].filter(Boolean).join(', ');
    showToast(t('stretches.driverChanged', { trip }));
  });
  const sendCommand = useRecorder();

  async function answer(given: Answer) {
    const before = currentOpenTrip()?.recording.tripId;
    await sendCommand('answer', given);
    if (before && currentOpenTrip()?.recording.tripId !== before) announceSaved(before);
  }

  return {
    amend: (amendment) => void sendCommand('amend', amendment),
    answer: (given) => void answer(given),
    save: (details) => sendCommand('save', details),
  };
}
