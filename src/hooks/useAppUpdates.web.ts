import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { Workbox } from 'workbox-window';
import { useRounds } from '@/services/sync/rounds';
import { useOpenTripStore } from '@/stores/openTripStore';

/**
 * Keeps the app's files for opening it offline. A new version waits until the learner is on Home
 * with no trip open, since a reload would pause the recording or lose what is being typed.
 */
export function useAppUpdates(): void {
  const [waiting, setWaiting] = useState<Workbox | null>(null);
  const anyTripOpen = useOpenTripStore(({ views }) => Object.keys(views).length > 0);
  const isIdle = usePathname() === '/' && !anyTripOpen;
  const reloadIfIdle = useEffectEvent(() => isIdle && window.location.reload());

  useEffect(() => {
    if (__DEV__ || !('serviceWorker' in navigator)) return;
    const worker = new Workbox('/app/sw.js', { scope: '/app' });
    worker.addEventListener('waiting', () => {
      worker.addEventListener('controlling', () => reloadIfIdle());
      setWaiting(worker);
    });
    // Both fail without a connection, and are tried again at the next launch or return.
    worker.register().catch(() => undefined);
    const check = () => void (document.hidden || worker.update().catch(() => undefined));
    document.addEventListener('visibilitychange', check);
    return () => document.removeEventListener('visibilitychange', check);
  }, []);

  // A trip that was just saved goes up first. Chromium also puts a change of worker off if a
  // request passes through the old one meanwhile.
  const isSyncing = useRounds((rounds) => Object.values(rounds).some((round) => round?.syncing));
  useEffect(() => {
    if (isIdle && !isSyncing) waiting?.messageSkipWaiting();
  }, [isIdle, isSyncing, waiting]);
}
