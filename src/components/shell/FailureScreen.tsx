import { Button, EmptyState, Screen } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import type { AppTextKey } from '@/i18n';

interface FailureScreenProps {
  /** Leaves out the way back. */
  first?: boolean;
  title: AppTextKey;
  text: AppTextKey;
  action: AppTextKey;
  onAction: () => void;
}

export function FailureScreen({ first, title, text, action, onAction }: FailureScreenProps) {
  const { t } = useTexts();
  return (
    <Screen first={first} title={t('common.appName')}>
      <EmptyState icon="alert-circle-outline" title={t(title)} text={t(text)}>
        <Button label={t(action)} onPress={onAction} />
      </EmptyState>
    </Screen>
  );
}
