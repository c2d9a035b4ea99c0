import { formatDuration } from '@logbook/core/format';
import type { TripDetails } from '@logbook/core/model/trip';
import type { TripView } from '@logbook/core/recording/tripView';
import { useRouter } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { CompanionChips } from '@/components/form/CompanionChips';
import { TripDetailsFields } from '@/components/form/TripDetailsFields';
import { FaultSummary } from '@/components/practice/FaultSummary';
import { SaveAnywayDialog } from '@/components/tripForm/SaveAnywayDialog';
import { Button, Card, Label, Notice, Screen, Waiting } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useLastPlate } from '@/hooks/useLastPlate';
import { useCompanions } from '@/hooks/useLogbook';
import { useRecorder } from '@/hooks/useOpenTrip';
import { useTripActions, type TripActions } from '@/hooks/useTripActions';
import { useTripSummary } from '@/hooks/useTripSummary';
import { BatterySavingNotice } from './BatterySavingNotice';
import { DiscardButton } from './DiscardButton';
import { DoubtQuestion } from './DoubtQuestion';
import { EndAdjuster } from './EndAdjuster';
import { OpenTripMap } from './OpenTripMap';
import { StretchList } from './StretchList';
import { TripNotices } from './TripNotices';
import { timesIn } from './tripTimes';

interface SummaryProps {
  view: TripView;
  /** Given for a trip that saved itself, which is no longer the recorder's. */
  review?: TripActions;
}

/** An ended trip, until it is saved, confirmed or discarded. */
export function SummaryScreen({ view, review }: SummaryProps) {
  const { t } = useTexts();
  const lastPlate = useLastPlate();
  const title = t(review ? 'stretches.review.title' : 'liveTrip.summary.title');
  if (lastPlate.isPending)
    return (
      <Screen title={title}>
        <Waiting />
      </Screen>
    );
  // A change of driver puts the next trip in this one's place.
  const key = view.recording.tripId;
  return (
    <Summary key={key} title={title} view={view} review={review} lastPlate={lastPlate.data ?? ''} />
  );
}

function Summary({
  title,
  view,
  review,
  lastPlate,
}: SummaryProps & { title: string; lastPlate: string }) {
  const { t, km } = useTexts();
  const sendCommand = useRecorder();
  const router = useRouter();
  const companions = useCompanions().data ?? [];
  const openTripActions = useTripActions();
  const actions = review ?? openTripActions;
  const summary = useTripSummary(view, actions, lastPlate);
  const { recording, hasOpenDoubt } = view;

  async function saveAndLeave(details: TripDetails) {
    const saved = await actions.save(details);
    // A review closes by itself once its trip is confirmed.
    if (saved && !review) router.dismissTo('/');
    return saved;
  }

  const buttons = (
    <>
      {hasOpenDoubt && (
        <Label variant="small" ink="quietInk" centred>
          {t('stretches.answerFirst')}
        </Label>
      )}
      <Button
        label={t(review ? 'stretches.review.confirm' : 'common.save')}
        disabled={hasOpenDoubt}
        busy={summary.form.formState.isSubmitting}
        onPress={() => summary.save(saveAndLeave)}
      />
      {view.canResume && !review && (
        <Button
          variant="raised"
          label={t('liveTrip.summary.keepDriving')}
          onPress={() => void sendCommand('resume')}
        />
      )}
    </>
  );
  return (
    <Screen title={title} footer={buttons}>
      <TripNotices view={view} />
      <DoubtQuestion view={view} actions={actions} />
      <BatterySavingNotice view={view} />
      {review && <Notice text={t('stretches.review.hint')} />}
      {recording.end?.reason === 'interrupted' && (
        <Notice tone="caution" text={t('liveTrip.summary.interrupted')}>
          {!recording.simulated && (
            <Button
              variant="raised"
              label={t('liveTrip.summary.continueAsNew')}
              disabled={hasOpenDoubt}
              onPress={() => summary.save((details) => sendCommand('saveAndStartNext', details))}
            />
          )}
        </Notice>
      )}
      {recording.awaitsLearner && view.isShort && !hasOpenDoubt && (
        <Notice tone="caution" text={t('liveTrip.summary.endedShort')} />
      )}
      <Card>
        <Label testID="summary-km" variant="figure" centred>
          {km(view.km)}
        </Label>
        <Label ink="quietInk" centred>
          {[
            timesIn(recording, view),
            formatDuration(view.endAt - view.startAt),
            recording.simulated && t('words.simulated'),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Label>
        {view.stretches.length > 0 && <OpenTripMap view={view} height={140} />}
        <EndAdjuster view={view} actions={actions} isUnfolded={review !== undefined} />
      </Card>
      <StretchList view={view} actions={actions} />
      {recording.examRouteId !== null && <FaultSummary withPins practice={recording} />}
      <CompanionChips
        companions={companions}
        value={recording.companionId}
        onChange={(companionId) => actions.amend({ companionId })}
      />
      <FormProvider {...summary.form}>
        <TripDetailsFields />
      </FormProvider>
      {!review && <DiscardButton km={view.km} />}
      <SaveAnywayDialog
        warnings={summary.warnings}
        onSaveAnyway={summary.saveAnyway}
        onCancel={summary.keepUnsaved}
      />
    </Screen>
  );
}
