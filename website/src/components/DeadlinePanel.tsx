import {
  deadlineNote,
  deadlineStatus,
  deadlineTitle,
  forecastFigures,
  pastTargetText,
} from '@logbook/core/deadlines/describe';
import { isOverdue } from '@logbook/core/deadlines/order';
import { outlookOf } from '@logbook/core/deadlines/outlook';
import { deviceWallTime } from '@logbook/core/time/wallTime';
import { useTexts } from '../contexts/TextsContext';
import { useLogbook, useAccount } from '../hooks/useAccount';
import styles from './DeadlinePanel.module.css';
import { Panel } from './ui';

export function DeadlinePanel() {
  const { t, language } = useTexts();
  const { profile, trips, deadlines } = useLogbook();
  const today = deviceWallTime(useAccount().dataUpdatedAt).date;
  const { comingUp, forecast, kmPastTarget } = outlookOf({
    profile,
    trips,
    stored: deadlines,
    today,
  });
  return (
    <Panel title={t('progress.nextDeadline')}>
      {comingUp.length === 0 && <p className={styles.title}>{t('progress.noDeadline')}</p>}
      {comingUp.map((deadline) => {
        const note = deadlineNote(deadline, today, language);
        return (
          <div key={deadline.id} className={styles.deadline}>
            <p className={styles.title}>{deadlineTitle(deadline, language)}</p>
            <p className={isOverdue(deadline, today) ? styles.overdue : undefined}>
              {deadlineStatus(deadline, today, language)}
            </p>
            {note && <p className={styles.note}>{note}</p>}
          </div>
        );
      })}
      {kmPastTarget !== null && (
        <p className={styles.remark}>{pastTargetText(kmPastTarget, language)}</p>
      )}
      {forecast && (
        <div data-testid="forecast" className={styles.forecast}>
          {forecastFigures(forecast, language).map(({ value, caption }) => (
            <p key={caption}>
              <strong>{value}</strong> {caption}
            </p>
          ))}
        </div>
      )}
    </Panel>
  );
}
