import type { Answer } from '@logbook/core/model/marks';
import type { TripDetails } from '@logbook/core/model/trip';
import type { Route } from '@logbook/core/places/routeText';
import type { Amendment } from '@logbook/core/recording/recording';
import { useTexts } from '@/contexts/TextsContext';
import { showToast } from '@/stores/toastStore';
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
  const { t } = useTexts();
  const sendCommand = useRecorder();

  async function answer(given: Answer) {
    const before = currentOpenTrip()?.recording.tripId;
    await sendCommand('answer', given);
    if (currentOpenTrip()?.recording.tripId !== before) showToast(t('stretches.driverChanged'));
  }

  return {
    amend: (amendment) => void sendCommand('amend', amendment),
    answer: (given) => void answer(given),
    save: (details) => sendCommand('save', details),
  };
}
