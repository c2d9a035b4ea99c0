import { useRouter } from 'expo-router';
import { Platform } from 'react-native';
import { Button } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';

/** Only the browser build can replay a drive. */
export function ReplayButton() {
  const { t } = useTexts();
  const router = useRouter();
  if (Platform.OS !== 'web') return null;
  return (
    <Button
      variant="raised"
      icon="play-forward-outline"
      label={t('liveTrip.replay.title')}
      onPress={() => router.navigate('/replay')}
    />
  );
}
