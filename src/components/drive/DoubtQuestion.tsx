import { metresToKm } from '@logbook/core/distance/total';
import type { TripView } from '@logbook/core/recording/tripView';
import { Button, Notice } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import type { TripActions } from '@/hooks/useTripActions';
import { timesIn } from './tripTimes';

/** Asks about the first stretch that only the learner can judge, if there is one. */
export function DoubtQuestion({ view, actions }: { view: TripView; actions: TripActions }) {
  const { t, km } = useTexts();
  const stretch = view.stretches.find(({ counts }) => counts === null);
  if (!stretch?.doubt) return null;
  const question = `stretches.question.${stretch.doubt}` as const;
  const answer = (counts: boolean) => () =>
    actions.answer({ ...stretch, kind: 'doubtful', counts });
  return (
    <Notice
      tone="caution"
      title={t(`${question}.title`)}
      text={t(`${question}.text`, {
        km: km(metresToKm(stretch.metres)),
        times: timesIn(view.recording, stretch),
      })}
    >
      <Button variant="raised" label={t('stretches.iDrove')} onPress={answer(true)} />
      <Button variant="raised" label={t(`${question}.no`)} onPress={answer(false)} />
    </Notice>
  );
}
