import { zodResolver } from '@hookform/resolvers/zod';
import { NO_DETAILS } from '@logbook/core/model/trip';
import type { TripView } from '@logbook/core/recording/tripView';
import { detailsAsText, tripDetailsFormSchema } from '@logbook/core/tripForm/details';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTexts } from '@/contexts/TextsContext';
import { showToast } from '@/stores/toastStore';
import { useRecorder } from './useOpenTrip';

/** The summary's form. What is typed goes to the recorder at once, so that a crash loses none of it. */
export function useTripSummary(view: TripView, lastPlate: string, onSaved: () => void) {
  const { t, km } = useTexts();
  const tell = useRecorder();
  const [askingIfShort, setAskingIfShort] = useState(false);
  const form = useForm({
    resolver: zodResolver(tripDetailsFormSchema),
    defaultValues: detailsAsText(view.recording.details ?? { ...NO_DETAILS, plate: lastPlate }),
  });

  const keepDraft = useEffectEvent(() => {
    const typed = form.getValues();
    // A half-typed odometer reading must not hold back the note.
    const draft = tripDetailsFormSchema.safeParse(typed).data ?? tripDetailsFormSchema.safeParse({ ...typed, odometerFrom: '', odometerTo: '' }).data;
    if (draft) void tell('describe', draft);
  });
  useEffect(() => form.subscribe({ formState: { values: true }, callback: () => keepDraft() }), [form]);

  const saveThen = (next: () => void) =>
    form.handleSubmit(async (details) => {
      setAskingIfShort(false);
      if (!(await tell('save', details))) return;
      showToast(t('liveTrip.ended.title', { km: km(view.km) }));
      next();
    })();

  return {
    form,
    askingIfShort,
    save: () => void (view.isShort ? form.handleSubmit(() => setAskingIfShort(true))() : saveThen(onSaved)),
    saveAnyway: () => void saveThen(onSaved),
    keepUnsaved: () => setAskingIfShort(false),
    /** Leaves the screen at Start, which checks the permissions again. */
    saveAndStay: () => void saveThen(() => undefined),
  };
}
