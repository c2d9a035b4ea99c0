import { IoCompassOutline } from 'react-icons/io5';
import { Action, Message } from '../components/ui';
import { useTexts } from '../contexts/TextsContext';

export function MissingPage() {
  const { t } = useTexts();
  return (
    <Message icon={IoCompassOutline} title={t('site.missing.title')} text={t('site.missing.text')}>
      <Action href="/">{t('site.missing.back')}</Action>
    </Message>
  );
}
