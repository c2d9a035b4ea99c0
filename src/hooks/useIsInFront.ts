import { useSyncExternalStore } from 'react';
import { isInFront, onAppStateChange } from '@/services/appState';

export const useIsInFront = (): boolean => useSyncExternalStore(onAppStateChange, isInFront);
