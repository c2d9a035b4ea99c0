import { Redirect } from 'expo-router';
import { StartScreen } from '@/components/drive/StartScreen';
import { Button, Label, ListRow, Notice } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useOpenTrip } from '@/hooks/useOpenTrip';
import { useReplayDrive } from '@/hooks/useReplayDrive.web';
import { ReplayControls } from './ReplayControls';

export function ReplayScreen() {
  const { t } = useTexts();
  const hasOpenTrip = useOpenTrip((view) => view !== undefined);
  const { drive, problem, isReading, chooseFile } = useReplayDrive();
  if (hasOpenTrip) return <Redirect href="/drive" />;
  return (
    <StartScreen title={t('liveTrip.replay.title')} replay={drive.fixes} isPreparing={isReading}>
      <Label ink="quietInk">{t('liveTrip.replay.intro')}</Label>
      <ListRow icon="analytics-outline" title={drive.fileName ?? t('liveTrip.replay.sample')} />
      {drive.skipped > 0 ? (
        <Label ink="quietInk">{t('liveTrip.replay.skipped', { count: drive.skipped })}</Label>
      ) : null}
      {problem ? <Notice tone="danger" text={problem} /> : null}
      <Button
        variant="raised"
        icon="document-outline"
        label={t('liveTrip.replay.chooseFile')}
        busy={isReading}
        onPress={chooseFile}
      />
      <ReplayControls />
    </StartScreen>
  );
}
