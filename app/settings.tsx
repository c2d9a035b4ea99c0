import { AccountSection } from '@/components/settings/AccountSection';
import { CarsSection } from '@/components/settings/CarsSection';
import { CompanionsSection } from '@/components/settings/CompanionsSection';
import { LogbookSection } from '@/components/settings/LogbookSection';
import { PreferencesSections } from '@/components/settings/PreferencesSections';
import { ProfileSection } from '@/components/settings/ProfileSection';
import { Screen, Waiting } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useCompanions, useProfile } from '@/hooks/useLogbook';

export default function Settings() {
  const { t } = useTexts();
  const profile = useProfile();
  const companions = useCompanions();
  return (
    <Screen title={t('settings.title')}>
      {profile.data && companions.data ? (
        <>
          <ProfileSection profile={profile.data} />
          <CompanionsSection companions={companions.data} />
          <CarsSection />
          <LogbookSection profile={profile.data} />
          <PreferencesSections profile={profile.data} />
          <AccountSection />
        </>
      ) : (
        <Waiting on={[profile, companions]} />
      )}
    </Screen>
  );
}
