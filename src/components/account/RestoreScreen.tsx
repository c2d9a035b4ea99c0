import { useTexts } from '@/contexts/TextsContext';
import { useSignOut } from '@/hooks/useAccountActions';
import { useSyncState } from '@/hooks/useSyncState';
import { Button, EmptyState, Screen, Waiting } from '../ui';

/**
 * Stands between Sign-in and whatever follows, until the server has said whether the account has a
 * logbook.
 */
export function RestoreScreen() {
  const { t } = useTexts();
  const { failed, syncing, syncNow } = useSyncState();
  const signOut = useSignOut();
  const footer = (
    <Button variant="raised" label={t('account.signOut.action')} onPress={() => signOut.mutate()} />
  );
  return (
    <Screen first title={t('common.appName')} footer={footer}>
      {failed ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('account.restore.failed')}
          text={t('account.restore.retry')}
        >
          <Button label={t('common.retry')} busy={syncing} onPress={() => void syncNow()} />
        </EmptyState>
      ) : (
        <EmptyState icon="cloud-download-outline" title={t('account.restore.title')}>
          <Waiting />
        </EmptyState>
      )}
    </Screen>
  );
}
