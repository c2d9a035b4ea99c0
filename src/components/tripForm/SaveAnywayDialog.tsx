import { formatDate, formatWhole } from '@logbook/core/format';
import { tripEnd, tripStart } from '@logbook/core/time/wallTime';
import type { TripWarning } from '@logbook/core/tripForm/warnings';
import { useTexts } from '@/contexts/TextsContext';
import { Dialog } from '../ui';

interface SaveAnywayDialogProps {
  warnings: readonly TripWarning[];
  onSaveAnyway: () => void;
  onCancel: () => void;
}

/** "Save anyway?", with every reason for asking. It shows nothing without one. */
export function SaveAnywayDialog({ warnings, onSaveAnyway, onCancel }: SaveAnywayDialogProps) {
  const { t, km, language } = useTexts();

  function reasonFor(warning: TripWarning): string {
    if (warning.kind === 'short') return t('tripForm.warning.short');
    if (warning.kind === 'tooFast')
      return t('tripForm.warning.tooFast', { speed: formatWhole(warning.kmPerHour, language) });
    const { date, time: start } = tripStart(warning.other);
    return t('tripForm.warning.overlap', {
      km: km(warning.other.distanceKm),
      date: formatDate(date, language),
      start,
      end: tripEnd(warning.other).time,
    });
  }

  return (
    <Dialog
      visible={warnings.length > 0}
      title={t('tripForm.warning.title')}
      text={warnings.map(reasonFor).join('\n\n')}
      confirmLabel={t('tripForm.warning.confirm')}
      onConfirm={onSaveAnyway}
      onCancel={onCancel}
    />
  );
}
