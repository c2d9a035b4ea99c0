import { deriveDeadlines, nextDeadline } from '@logbook/core/deadlines/derive';
import { deadlineStatus, deadlineTitle } from '@logbook/core/deadlines/describe';
import { deviceWallTime } from '@logbook/core/time/wallTime';
import { useTexts } from '../contexts/TextsContext';
import { useLogbook, useAccount } from '../hooks/useAccount';
import styles from './DeadlinePanel.module.css';
import { Panel } from './ui';

export function DeadlinePanel() {
  const { t, language } = useTexts();
  const { profile, trips, deadlines } = useLogbook();
  const today = deviceWallTime(useAccount().dataUpdatedAt).date;
  const next = nextDeadline(deriveDeadlines({ profile, trips, stored: deadlines, today }));
  return (
    <Panel title={t('progress.nextDeadline')}>
      <p className={styles.title}>
        {next ? deadlineTitle(next, language) : t('progress.noDeadline')}
      </p>
      {next && <p className={styles.status}>{deadlineStatus(next, today, language)}</p>}
    </Panel>
  );
}
