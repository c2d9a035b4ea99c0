import { useRouter } from 'expo-router';
import { NextDeadline } from '@/components/deadlines/NextDeadline';
import { AutomaticSaveNotice } from '@/components/drive/AutomaticSaveNotice';
import { OpenTripBanner } from '@/components/drive/OpenTripBanner';
import { StartTripButton } from '@/components/drive/StartTripButton';
import { Progress } from '@/components/home/Progress';
import { RecentTrips } from '@/components/home/RecentTrips';
import { Shortcuts } from '@/components/home/Shortcuts';
import { IconAction, Screen, Section } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';

export default function Home() {
  const { t } = useTexts();
  const router = useRouter();
  return (
    <Screen
      first
      title={t('common.appName')}
      actions={
        <IconAction
          icon="settings-outline"
          label={t('home.settings')}
          onPress={() => router.navigate('/settings')}
        />
      }
      footer={<StartTripButton />}
    >
      <OpenTripBanner />
      <AutomaticSaveNotice />
      <Progress />
      <Section title={t('home.nextDeadline')}>
        <NextDeadline />
      </Section>
      <Shortcuts />
      <RecentTrips />
    </Screen>
  );
}
