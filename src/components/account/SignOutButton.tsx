import { useState } from 'react';
import { useTexts } from '@/contexts/TextsContext';
import { useSignOut } from '@/hooks/useAccountActions';
import { useSyncState } from '@/hooks/useSyncState';
import { Button, Dialog } from '../ui';

export function SignOutButton({ variant }: { variant: 'plain' | 'raised' }) {
  const { t } = useTexts();
  const { unsynced, unsyncedTrips } = useSyncState();
  const signOut = useSignOut();
  const [asking, setAsking] = useState(false);
  const warning = unsyncedTrips > 0 ? t('settings.signOut.unsyncedTrips', { count: unsyncedTrips }) : t('settings.signOut.unsyncedChanges');
  return (
    <>
      <Button variant={variant} icon="log-out-outline" label={t('settings.signOut.action')} onPress={() => setAsking(true)} />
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
