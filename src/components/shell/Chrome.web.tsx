import { useEffect } from 'react';
import { Toast } from '@/components/ui/Toast';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useTexts } from '@/contexts/TextsContext';
import { useAppUpdates } from '@/hooks/useAppUpdates.web';

export function Chrome() {
  const { scheme } = useAppearance();
  const { language, t } = useTexts();
  useAppUpdates();
  useEffect(() => {
    document.title = t('common.appName');
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = scheme;
  }, [language, scheme, t]);
  return <Toast />;
}
