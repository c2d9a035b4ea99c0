import { RunningScreen } from '@/components/drive/RunningScreen';
import { StartScreen } from '@/components/drive/StartScreen';
import { SummaryScreen } from '@/components/drive/SummaryScreen';
import { Label } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useShownTrip } from '@/hooks/useOpenTrip';

export default function LiveTrip() {
  const { t } = useTexts();
  const view = useShownTrip();
  if (view)
    return view.recording.end ? <SummaryScreen view={view} /> : <RunningScreen view={view} />;
  return (
    <StartScreen title={t('liveTrip.title')}>
      <Label ink="quietInk">{t('liveTrip.howTo')}</Label>
    </StartScreen>
  );
}
