import { DevicesSection } from '@/components/security/DevicesSection';
import { PasswordSection } from '@/components/security/PasswordSection';
import { RecoveryCodeSection } from '@/components/security/RecoveryCodeSection';
import { Screen } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';

export default function Security() {
  const { t } = useTexts();
  return (
    <Screen title={t('security.title')}>
      <PasswordSection />
      <RecoveryCodeSection />
      <DevicesSection />
    </Screen>
  );
}
