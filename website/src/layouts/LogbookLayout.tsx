import { websiteSignInPath } from '@logbook/core/api/signIn';
import { IoHourglassOutline, IoPersonOutline, IoStatsChartOutline } from 'react-icons/io5';
import { Outlet, useLocation } from 'react-router';
import { LoadFailure } from '../components/LoadFailure';
import { Action, Message } from '../components/ui';
import { useTexts } from '../contexts/TextsContext';
import { useAccount } from '../hooks/useAccount';

/** Shows its pages once there is a logbook, and until then says what is missing. */
export function LogbookLayout() {
  const { t, language } = useTexts();
  const { data: account, isError, refetch } = useAccount();
  const { pathname } = useLocation();
  if (!account)
    return isError ? (
      <LoadFailure onRetry={() => void refetch()} />
    ) : (
      <Message icon={IoHourglassOutline} title={t('site.loading')} />
    );
  if (account.state === 'ready') return <Outlet context={account.logbook} />;
  return account.state === 'noProfile' ? (
    <Message
      icon={IoPersonOutline}
      title={t('site.noProfile.title')}
      text={t('site.noProfile.text')}
    >
      <Action href="/app">{t('site.openApp')}</Action>
    </Message>
  ) : (
    <Message
      icon={IoStatsChartOutline}
      title={t('site.welcome.title')}
      text={t('site.welcome.text')}
    >
      <Action href={websiteSignInPath(language, pathname)}>{t('site.signIn')}</Action>
      <Action variant="raised" href="/app">
        {t('site.openApp')}
      </Action>
    </Message>
  );
}
