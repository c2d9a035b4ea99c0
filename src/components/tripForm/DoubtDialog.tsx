import { formatDate, formatWhole } from '@logbook/core/format';
import { tripEnd, tripStart } from '@logbook/core/time/wallTime';
import type { Doubt } from '@logbook/core/tripForm/doubts';
import { useTexts } from '@/contexts/TextsContext';
import { Dialog } from '../ui';

interface DoubtDialogProps {
  doubts: readonly Doubt[];
  onSaveAnyway: () => void;
  onCancel: () => void;
}

/** "Save anyway?", with every reason for asking. It shows nothing without one. */
export function DoubtDialog({ doubts, onSaveAnyway, onCancel }: DoubtDialogProps) {
  const { t, km, language } = useTexts();

  function reasonFor(doubt: Doubt): string {
    if (doubt.kind === 'short') return t('tripForm.doubt.short');
    if (doubt.kind === 'tooFast')
      return t('tripForm.doubt.tooFast', { speed: formatWhole(doubt.kmPerHour, language) });
    const { date, time: start } = tripStart(doubt.other);
    return t('tripForm.doubt.overlap', {
      km: km(doubt.other.distanceKm),
      date: formatDate(date, language),
      start,
      end: tripEnd(doubt.other).time,
    });
  }

  return (
    <Dialog
      visible={doubts.length > 0}
      title={t('tripForm.doubt.title')}
      text={doubts.map(reasonFor).join('\n\n')}
      confirmLabel={t('tripForm.doubt.confirm')}
      onConfirm={onSaveAnyway}
      onCancel={onCancel}
    />
  );
}
