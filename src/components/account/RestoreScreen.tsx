import { useTexts } from '@/contexts/TextsContext';
import { useSignOut } from '@/hooks/useAccountActions';
import { useSyncState } from '@/hooks/useSyncState';
import { Button, EmptyState, Notice, Screen, Waiting } from '../ui';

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
      <EmptyState icon="cloud-download-outline" title={t('account.restore.title')}>
        {failed ? (
          <Notice tone="danger" text={t('account.restore.failed')}>
            <Button label={t('common.retry')} busy={syncing} onPress={() => void syncNow()} />
          </Notice>
        ) : (
          <Waiting />
        )}
      </EmptyState>
    </Screen>
  );
}
