import { markSvg } from '@logbook/core/theme/mark';
import { Link, NavLink, Outlet, ScrollRestoration } from 'react-router';
import { SiteFooter } from '../components/SiteFooter';
import { Action } from '../components/ui';
import { useTexts } from '../contexts/TextsContext';
import { useSignOut, useAccount } from '../hooks/useAccount';
import styles from './SiteLayout.module.css';

const MARK_URL = `data:image/svg+xml,${encodeURIComponent(markSvg)}`;

export function SiteLayout() {
  const { t } = useTexts();
  const account = useAccount();
  const signOut = useSignOut();
  const state = account.data?.state ?? (account.isError ? 'unknown' : 'signedOut');
  return (
    <div className={styles.site}>
      <header className={styles.bar}>
        <Link to="/" className={styles.brand}>
          <img src={MARK_URL} alt="" width={28} height={28} />
          {t('site.name')}
        </Link>
        {state === 'ready' && (
          <nav aria-label={t('site.pages')} className={styles.pages}>
            <NavLink to="/">{t('site.progress')}</NavLink>
            <NavLink to="/history">{t('site.trips')}</NavLink>
          </nav>
        )}
        {state !== 'signedOut' && (
          <Action variant="plain" onClick={() => signOut.mutate()}>
            {t('site.signOut')}
          </Action>
        )}
      </header>
      <main className={styles.content}>
        {signOut.isError && (
          <p role="alert" className={styles.warning}>
            {t('site.signOutFailed')}
          </p>
        )}
        {account.isRefetchError && state === 'ready' && (
          <p role="alert" className={styles.warning}>
            {t('site.outdated')}
          </p>
        )}
        <Outlet />
      </main>
      <SiteFooter />
      <ScrollRestoration />
    </div>
  );
}
