import { IoCloudOfflineOutline } from 'react-icons/io5';
import { useTexts } from '../contexts/TextsContext';
import { Action, Message } from './ui';

export function LoadFailure({ onRetry }: { onRetry: () => void }) {
  const { t } = useTexts();
  return (
    <Message
      icon={IoCloudOfflineOutline}
      title={t('site.failed.title')}
      text={t('site.failed.text')}
    >
      <Action onClick={onRetry}>{t('site.retry')}</Action>
    </Message>
  );
}
