import { formatDuration } from '@logbook/core/format';
import { AUTOMATIC_ENDS } from '@logbook/core/recording/recording';
import type { TripView } from '@logbook/core/recording/tripView';
import { deviceWallTime, wallTime } from '@logbook/core/time/wallTime';
import { useRouter } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { CompanionChips } from '@/components/form/CompanionChips';
import { TripDetailsFields } from '@/components/form/TripDetailsFields';
import { TripMap } from '@/components/map/TripMap';
import { FaultSummary } from '@/components/practice/FaultSummary';
import { SaveAnywayDialog } from '@/components/tripForm/SaveAnywayDialog';
import { Button, Card, Label, Notice, Screen, Waiting } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useLastPlate } from '@/hooks/useLastPlate';
import { useCompanions } from '@/hooks/useLogbook';
import { useRecorder } from '@/hooks/useOpenTrip';
import { useTripSummary } from '@/hooks/useTripSummary';
import { DiscardButton } from './DiscardButton';
import { EndMover } from './EndMover';
import { TripNotices } from './TripNotices';

/** An ended trip, until it is saved or discarded. */
export function SummaryScreen({ view }: { view: TripView }) {
  const { t } = useTexts();
  const lastPlate = useLastPlate();
  if (lastPlate.isPending)
    return (
      <Screen title={t('liveTrip.summary.title')}>
        <Waiting />
      </Screen>
    );
  return <Summary view={view} lastPlate={lastPlate.data ?? ''} />;
}

function Summary({ view, lastPlate }: { view: TripView; lastPlate: string }) {
  const { t, km } = useTexts();
  const sendCommand = useRecorder();
  const router = useRouter();
  const companions = useCompanions().data ?? [];
  const summary = useTripSummary(view, lastPlate, () => router.dismissTo('/'));
  const { recording, endAt, line } = view;
  const reason = recording.end?.reason;
  const times = `${wallTime(recording.startAt, recording.startUtcOffset).time}–${deviceWallTime(endAt).time}`;

  const buttons = (
    <>
      <Button
        label={t('common.save')}
        busy={summary.form.formState.isSubmitting}
        onPress={summary.save}
      />
      {view.canResume && (
        <Button
          variant="raised"
          label={t('liveTrip.summary.keepDriving')}
          onPress={() => void sendCommand('resume')}
        />
      )}
    </>
  );
  return (
    <Screen title={t('liveTrip.summary.title')} footer={buttons}>
      <TripNotices view={view} />
      {reason === 'interrupted' && (
        <Notice tone="caution" text={t('liveTrip.summary.interrupted')}>
          {!view.canResume && !recording.simulated && (
            <Button
              variant="raised"
              label={t('liveTrip.summary.continueAsNew')}
              onPress={summary.saveAndStay}
            />
          )}
        </Notice>
      )}
      {reason === 'walked' && <Notice tone="caution" text={t('liveTrip.summary.walked')} />}
      {AUTOMATIC_ENDS.some((end) => end === reason) && view.isShort && (
        <Notice tone="caution" text={t('liveTrip.summary.endedShort')} />
      )}
      <Card>
        <Label testID="summary-km" variant="figure" centred>
          {km(view.km)}
        </Label>
        <Label ink="quietInk" centred>
          {[
            times,
            formatDuration(endAt - recording.startAt),
            recording.simulated && t('words.simulated'),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Label>
        {line.length > 0 && (
          <TripMap
            height={140}
            label={t('liveTrip.mapLabel')}
            track={line}
            start={line[0]?.points[0]}
            end={view.position}
          />
        )}
        <EndMover view={view} />
      </Card>
      {recording.examRouteId !== null && <FaultSummary faults={recording.faults} />}
      <CompanionChips
        companions={companions}
        value={recording.companionId}
        onChange={(id) => void sendCommand('nameCompanion', id)}
      />
      <FormProvider {...summary.form}>
        <TripDetailsFields />
      </FormProvider>
      <DiscardButton km={view.km} />
      <SaveAnywayDialog
        warnings={summary.warnings}
        onSaveAnyway={summary.saveAnyway}
        onCancel={summary.keepUnsaved}
      />
    </Screen>
  );
}
