import { useEffect } from 'react';
import { Toast } from '@/components/ui/Toast';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useTexts } from '@/contexts/TextsContext';

export function Chrome() {
  const { scheme } = useAppearance();
  const { language, t } = useTexts();
  useEffect(() => {
    document.title = t('common.appName');
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = scheme;
  }, [language, scheme, t]);
  return <Toast />;
}
