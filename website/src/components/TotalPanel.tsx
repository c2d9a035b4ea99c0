import { kmLeft, totalKm } from '@logbook/core/distance/total';
import { formatWhole } from '@logbook/core/format';
import { useTexts } from '../contexts/TextsContext';
import { useLogbook } from '../hooks/useAccount';
import styles from './TotalPanel.module.css';
import { Panel } from './ui';

export function TotalPanel() {
  const { t, km, language } = useTexts();
  const { trips, profile } = useLogbook();
  const total = totalKm(trips);
  const left = kmLeft(profile.targetKm, total);
  const simulated = totalKm(trips.filter((trip) => trip.simulated));
  const notes = [
    left > 0 ? t('progress.left', { km: km(left) }) : t('progress.reached'),
    simulated > 0 && t('progress.simulated', { km: km(simulated) }),
  ];
  return (
    <Panel title={t('progress.total')} notes={notes}>
      <p className={styles.figures}>
        <strong data-testid="total">{km(total)}</strong>{' '}
        {t('progress.ofTarget', { target: formatWhole(profile.targetKm, language) })}
      </p>
      <progress
        aria-label={t('site.progress')}
        className={styles.bar}
        value={total}
        max={profile.targetKm}
      />
    </Panel>
  );
}
