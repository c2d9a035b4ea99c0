import { useState } from 'react';
import { useTexts } from '@/contexts/TextsContext';
import { useSignOut } from '@/hooks/useAccountActions';
import { useOpenTrip } from '@/hooks/useOpenTrip';
import { useSyncState } from '@/hooks/useSyncState';
import { Button, Dialog } from '../ui';

export function SignOutButton({ variant }: { variant: 'plain' | 'raised' }) {
  const { t } = useTexts();
  const sync = useSyncState();
  const unsyncedTrips = sync.unsyncedTrips + useOpenTrip((view) => (view ? 1 : 0));
  const unsynced = sync.unsynced || unsyncedTrips > 0;
  const signOut = useSignOut();
  const [asking, setAsking] = useState(false);
  const warning =
    unsyncedTrips > 0
      ? t('settings.signOut.unsyncedTrips', { count: unsyncedTrips })
      : t('settings.signOut.unsyncedChanges');
  return (
    <>
      <Button
        variant={variant}
        icon="log-out-outline"
        label={t('settings.signOut.action')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        destructive={unsynced}
        title={t('settings.signOut.title')}
        text={unsynced ? `${warning} ${t('settings.signOut.kept')}` : t('settings.signOut.body')}
        confirmLabel={t('settings.signOut.action')}
        onCancel={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          signOut.mutate();
        }}
      />
    </>
  );
}
