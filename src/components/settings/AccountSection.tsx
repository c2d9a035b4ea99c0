import { openBrowserAsync } from 'expo-web-browser';
import { useState } from 'react';
import { useTexts } from '@/contexts/TextsContext';
import { useDeleteAccount } from '@/hooks/useAccountActions';
import { useOpenTrip } from '@/hooks/useOpenTrip';
import { useSyncState } from '@/hooks/useSyncState';
import { serverUrl } from '@/services/api/serverUrl';
import { useSessionStore } from '@/stores/sessionStore';
import { SignOutButton } from '../account/SignOutButton';
import { Button, Dialog, ListRow, Section } from '../ui';

function statusOf(
  { refused, unsynced, failed }: ReturnType<typeof useSyncState>,
  hasOpenTrip: boolean,
) {
  if (refused > 0) return 'refused';
  if (unsynced || hasOpenTrip) return 'pending';
  return failed ? 'unreachable' : 'done';
}

export function AccountSection() {
  const { t } = useTexts();
  const email = useSessionStore((session) => session.email);
  const sync = useSyncState();
  const status = statusOf(
    sync,
    useOpenTrip((view) => view !== undefined),
  );
  const deletion = useDeleteAccount();
  const [asking, setAsking] = useState(false);
  return (
    <Section title={t('settings.account')}>
      <ListRow
        icon={status === 'done' ? 'cloud-done-outline' : 'cloud-offline-outline'}
        title={email ?? ''}
        detail={t(`settings.sync.${status}`)}
      />
      <Button
        variant="raised"
        icon="sync"
        label={t('settings.sync.now')}
        busy={sync.syncing}
        onPress={() => void sync.syncNow()}
      />
      <SignOutButton variant="raised" />
      <Button
        variant="plain"
        label={t('settings.licences')}
        onPress={() => void openBrowserAsync(`${serverUrl}/third-party-licenses.txt`)}
      />
      <Button
        variant="plainDestructive"
        label={t('settings.deleteAccount.action')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        destructive
        busy={deletion.isPending}
        title={t('settings.deleteAccount.title')}
        text={t('settings.deleteAccount.body')}
        confirmLabel={t('settings.deleteAccount.confirm')}
        // Once the request is on its way, closing the dialog would only pretend to cancel it.
        onCancel={() => setAsking(deletion.isPending)}
        onConfirm={() => deletion.mutate(undefined, { onSettled: () => setAsking(false) })}
      />
    </Section>
  );
}
