import { IoCarOutline } from 'react-icons/io5';
import { useTexts } from '../contexts/TextsContext';
import { Action, Message } from './ui';

export function NoTrips() {
  const { t } = useTexts();
  return (
    <Message icon={IoCarOutline} title={t('site.noTrips.title')} text={t('site.noTrips.text')}>
      <Action href="/app">{t('site.openApp')}</Action>
    </Message>
  );
}
