import type { TripWarning } from '@logbook/core/tripForm/warnings';
import { useTexts } from '@/contexts/TextsContext';
import { Dialog } from '../ui';
import { useWarningText } from './useWarningText';

interface SaveAnywayDialogProps {
  warnings: readonly TripWarning[];
  onSaveAnyway: () => void;
  onCancel: () => void;
}

/** "Save anyway?", with every reason for asking. It shows nothing without one. */
export function SaveAnywayDialog({ warnings, onSaveAnyway, onCancel }: SaveAnywayDialogProps) {
  const { t } = useTexts();
  const warningText = useWarningText();
  return (
    <Dialog
      visible={warnings.length > 0}
      title={t('tripForm.warning.title')}
      text={warnings.map(warningText).join('\n\n')}
      confirmLabel={t('tripForm.warning.confirm')}
      onConfirm={onSaveAnyway}
      onCancel={onCancel}
    />
  );
}
