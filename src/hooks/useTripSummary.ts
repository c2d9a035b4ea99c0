import { zodResolver } from '@hookform/resolvers/zod';
import { NO_DETAILS } from '@logbook/core/model/trip';
import type { TripView } from '@logbook/core/recording/tripView';
import { detailsAsText, tripDetailsFormSchema } from '@logbook/core/tripForm/details';
import type { Doubt } from '@logbook/core/tripForm/doubts';
import { overlappingTrip } from '@logbook/core/tripForm/times';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTexts } from '@/contexts/TextsContext';
import { showToast } from '@/stores/toastStore';
import { useTrips } from './useLogbook';
import { useRecorder } from './useOpenTrip';

/** The summary's form. What is typed goes to the recorder at once, so that a crash loses none of it. */
export function useTripSummary(view: TripView, lastPlate: string, onSaved: () => void) {
  const { t, km } = useTexts();
  const tell = useRecorder();
  const trips = useTrips();
  const [doubts, setDoubts] = useState<Doubt[]>([]);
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
      setDoubts([]);
      if (!(await tell('save', details))) return;
      showToast(t('liveTrip.ended.title', { km: km(view.km) }));
      next();
    })();

  async function saveOrAsk() {
    const { tripId: id, startAt, simulated } = view.recording;
    // A replay is given made-up times, so an overlap says nothing.
    const others = simulated ? [] : (trips.data ?? (await trips.refetch()).data ?? []);
    const other = overlappingTrip({ id, startAt, endAt: view.endAt }, others);
    const found: Doubt[] = other ? [{ kind: 'overlap', other }] : [];
    if (view.isShort) found.push({ kind: 'short' });
    if (found.length === 0) await saveThen(onSaved);
    else setDoubts(found);
  }

  return {
    form,
    doubts,
    save: () => void form.handleSubmit(saveOrAsk)(),
    saveAnyway: () => void saveThen(onSaved),
    keepUnsaved: () => setDoubts([]),
    /** Leaves the screen at Start, which checks the permissions again. */
    saveAndStay: () => void saveThen(() => undefined),
  };
}
