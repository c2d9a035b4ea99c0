import { MINUTE } from '@logbook/core/time/units';
import { deviceWallTime } from '@logbook/core/time/wallTime';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const today = (): string => deviceWallTime(Date.now()).date;

function watchClock(check: () => void): () => void {
  const timer = setInterval(check, MINUTE);
  const waking = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** The phone's calendar date. Home stays mounted for days, so it has to follow the clock. */
export const useToday = (): string => useSyncExternalStore(watchClock, today);
