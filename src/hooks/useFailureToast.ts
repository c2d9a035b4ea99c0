import { useTexts } from '@/contexts/TextsContext';
import type { AppTextKey } from '@/i18n';
import { reportError } from '@/services/crashReports';
import { showToast } from '@/stores/toastStore';

/** A handler for an error that should not happen: it tells the learner and the crash reporter. */
export function useFailureToast(text: AppTextKey = 'common.saveFailed') {
  const { t } = useTexts();
  return (error: unknown): void => {
    reportError(error);
    showToast(t(text), 'danger');
  };
}
