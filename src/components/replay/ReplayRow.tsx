import { useRouter } from 'expo-router';
import { Platform } from 'react-native';
import { ListRow } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';

/** Only the browser build can replay a drive. */
export function ReplayRow() {
  const { t } = useTexts();
  const router = useRouter();
  if (Platform.OS !== 'web') return null;
  return (
    <ListRow
      chevron
      icon="play-forward-outline"
      title={t('liveTrip.replay.title')}
      onPress={() => router.navigate('/replay')}
    />
  );
}
