import { MOCK_EXAM_ID, MOCK_EXAM_MINUTES } from '@logbook/core/model/examRoute';
import { dayjs } from '@logbook/core/time/dayjs';
import { MINUTE, SECOND } from '@logbook/core/time/units';
import { StartScreen } from '@/components/drive/StartScreen';
import { Card, Label } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useTexts } from '@/contexts/TextsContext';

const minutes = MOCK_EXAM_MINUTES;

export function MockExamStartScreen() {
  const { t } = useTexts();
  return (
    <StartScreen title={t('words.mockExam')} examRouteId={MOCK_EXAM_ID}>
      <Label ink="quietInk">{t('examRoutes.mockExam.howTo', { minutes })}</Label>
    </StartScreen>
  );
}

/** Counts down. The recording goes on afterwards, since the car still has to be parked. */
export function MockExamClock({ elapsedMs }: { elapsedMs: number }) {
  const { t } = useTexts();
  const { palette } = useAppearance();
  const secondsLeft = Math.ceil((minutes * MINUTE - elapsedMs) / SECOND);
  const isOver = secondsLeft <= 0;
  return (
    <Card style={{ backgroundColor: palette.brandTint, borderColor: palette.brand }}>
      <Label testID="mock-exam-clock" variant={isOver ? 'headline' : 'hero'} centred>
        {isOver ? t('examRoutes.mockExam.over') : dayjs.utc(secondsLeft * SECOND).format('m:ss')}
      </Label>
      <Label aria-live="polite" ink="quietInk" centred>
        {isOver ? t('examRoutes.finished.text') : t('examRoutes.mockExam.left', { minutes })}
      </Label>
    </Card>
  );
}
