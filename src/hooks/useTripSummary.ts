import { zodResolver } from '@hookform/resolvers/zod';
import { NO_DETAILS } from '@logbook/core/model/trip';
import type { TripView } from '@logbook/core/recording/tripView';
import { detailsAsText, tripDetailsFormSchema } from '@logbook/core/tripForm/details';
import type { TripWarning } from '@logbook/core/tripForm/warnings';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useRecorder } from './useOpenTrip';
import { useTripSaving } from './useTripSaving';

/** The summary's form. What is typed goes to the recorder at once, so that a crash loses none of it. */
export function useTripSummary(view: TripView, lastPlate: string, onSaved: () => void) {
  const sendCommand = useRecorder();
  const saving = useTripSaving(view);
  const [warnings, setWarnings] = useState<TripWarning[]>([]);
  const form = useForm({
    resolver: zodResolver(tripDetailsFormSchema),
    defaultValues: detailsAsText(view.recording.details ?? { ...NO_DETAILS, plate: lastPlate }),
  });

  const keepDraft = useEffectEvent(() => {
    const typed = form.getValues();
    // A half-typed odometer reading must not hold back the note.
    const draft =
      tripDetailsFormSchema.safeParse(typed).data ??
      tripDetailsFormSchema.safeParse({ ...typed, odometerFrom: '', odometerTo: '' }).data;
    if (draft) void sendCommand('describe', draft);
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => keepDraft() }),
    [form],
  );

  const saveThen = (next: () => void) =>
    form.handleSubmit(async (details) => {
      setWarnings([]);
      if (await saving.save(details)) next();
    })();

  async function saveOrAsk() {
    const found = await saving.findWarnings();
    if (found.length === 0) await saveThen(onSaved);
    else setWarnings(found);
  }

  return {
    form,
    warnings,
    save: () => void form.handleSubmit(saveOrAsk)(),
    saveAnyway: () => void saveThen(onSaved),
    keepUnsaved: () => setWarnings([]),
    /** Leaves the screen at Start, which checks the permissions again. */
    saveAndStay: () => void saveThen(() => undefined),
  };
}
