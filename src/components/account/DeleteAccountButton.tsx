import { useTexts } from '@/contexts/TextsContext';
import { useDeleteAccount } from '@/hooks/useAccountActions';
import { DeleteButton } from '../ui';

export function DeleteAccountButton() {
  const { t } = useTexts();
  const deletion = useDeleteAccount();
  return (
    <DeleteButton
      label={t('account.deletion.action')}
      busy={deletion.isPending}
      title={t('account.deletion.title')}
      text={t('account.deletion.body')}
      confirmLabel={t('account.deletion.confirm')}
      onConfirm={() => deletion.mutate()}
    />
  );
}
