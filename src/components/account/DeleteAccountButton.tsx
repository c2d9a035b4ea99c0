import { useState } from 'react';
import { useTexts } from '@/contexts/TextsContext';
import { useDeleteAccount } from '@/hooks/useAccountActions';
import { Button, Dialog } from '../ui';

export function DeleteAccountButton() {
  const { t } = useTexts();
  const deletion = useDeleteAccount();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="plainDestructive"
        label={t('account.deletion.action')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        destructive
        busy={deletion.isPending}
        title={t('account.deletion.title')}
        text={t('account.deletion.body')}
        confirmLabel={t('account.deletion.confirm')}
        // Once the request is on its way, closing the dialog would only pretend to cancel it.
        onCancel={() => setAsking(deletion.isPending)}
        onConfirm={() => deletion.mutate(undefined, { onSettled: () => setAsking(false) })}
      />
    </>
  );
}
