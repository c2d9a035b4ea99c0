import { kmAbroad } from '@logbook/core/border/abroad';
import type { TripDetails } from '@logbook/core/model/trip';
import type { TripView } from '@logbook/core/recording/tripView';
import { useRouter } from 'expo-router';
import { Controller, FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CarField } from '@/components/form/CarField';
import { CompanionChips } from '@/components/form/CompanionChips';
import { TripDetailsFields } from '@/components/form/TripDetailsFields';
import { FaultSummary } from '@/components/practice/FaultSummary';
import { AbroadNotice } from '@/components/trip/AbroadNotice';
import { SaveAnywayDialog } from '@/components/tripForm/SaveAnywayDialog';
import { Button, Label, Notice, Screen } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useCars } from '@/hooks/useCars';
import { useCompanions } from '@/hooks/useLogbook';
import { useRecorder } from '@/hooks/useOpenTrip';
import { useTripActions, type TripActions } from '@/hooks/useTripActions';
import { useTripSummary } from '@/hooks/useTripSummary';
import { space } from '@/theme';
import { BatterySavingNotice } from './BatterySavingNotice';
import { DiscardButton } from './DiscardButton';
import { DoubtQuestion } from './DoubtQuestion';
import { StretchList } from './StretchList';
import { SummaryCard } from './SummaryCard';
import { TripNotices } from './TripNotices';

interface SummaryProps {
  view: TripView;
  /** Given for a trip that saved itself, which is no longer the recorder's. */
  review?: TripActions;
  /** A row that is signed gets no suggestions, which would print it again as a correction. */
  isHandedIn?: boolean;
}

/** An ended trip, until it is saved, confirmed or discarded. */
export function SummaryScreen(props: SummaryProps) {
  // A change of driver puts the next trip in this one's place.
  return <Summary key={props.view.recording.tripId} {...props} />;
}

function Summary({ view, review, isHandedIn }: SummaryProps) {
  const { t } = useTexts();
  const sendCommand = useRecorder();
  const router = useRouter();
  const companions = useCompanions().data ?? [];
  const cars = useCars().data?.all;
  const openTripActions = useTripActions();
  const actions = review ?? openTripActions;
  const summary = useTripSummary(view, actions);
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
      <View style={styles.buttons}>
        {view.canResume && !review && (
          <Button
            variant="raised"
            style={styles.button}
            label={t('liveTrip.summary.keepDriving')}
            onPress={() => void sendCommand('resume')}
          />
        )}
        <Button
          style={styles.button}
          label={t(review ? 'stretches.review.confirm' : 'common.save')}
          disabled={hasOpenDoubt}
          busy={summary.form.formState.isSubmitting}
          onPress={() => summary.save(saveAndLeave)}
        />
      </View>
    </>
  );
  return (
    <Screen
      title={t(review ? 'stretches.review.title' : 'liveTrip.summary.title')}
      footer={buttons}
    >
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
      <FormProvider {...summary.form}>
        <SummaryCard
          view={view}
          actions={actions}
          route={summary.measured.route}
          isReview={review !== undefined}
        />
        <AbroadNotice kmAbroad={kmAbroad(view.line, view.km)} />
        <StretchList view={view} actions={actions} />
        {recording.examRouteId !== null && <FaultSummary withPins practice={recording} />}
        <TripDetailsFields km={view.km} suggested={isHandedIn ? [] : summary.measured.roadTypes} />
      </FormProvider>
      <CompanionChips
        companions={companions}
        value={recording.companionId}
        onChange={(companionId) => actions.amend({ companionId })}
      />
      {cars && (
        <Controller
          control={summary.form.control}
          name="plate"
          render={({ field }) => (
            <CarField cars={cars} value={field.value} onChange={field.onChange} />
          )}
        />
      )}
      {!review && <DiscardButton km={view.km} />}
      <SaveAnywayDialog
        warnings={summary.warnings}
        onSaveAnyway={summary.saveAnyway}
        onCancel={summary.keepUnsaved}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
  button: { flexGrow: 1 },
});
