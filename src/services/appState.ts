import { AppState } from 'react-native';

/** Also true behind a system dialog, and while iOS has yet to say. */
export const isInFront = (): boolean => AppState.currentState !== 'background';

export function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Does the work at once, or when the app next comes to the front. */
export function whenInFront(work: () => void): void {
  if (isInFront()) return work();
  const stop = onAppStateChange(() => {
    if (!isInFront()) return;
    stop();
    work();
  });
}
