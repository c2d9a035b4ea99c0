import { zodResolver } from '@hookform/resolvers/zod';
import { NO_DETAILS, type TripDetails } from '@logbook/core/model/trip';
import type { TripView } from '@logbook/core/recording/tripView';
import { detailsAsText, tripDetailsFormSchema } from '@logbook/core/tripForm/details';
import type { TripWarning } from '@logbook/core/tripForm/warnings';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useMeasuredRow } from './useMeasuredRow';
import type { TripActions } from './useTripActions';
import { useTripSaving } from './useTripSaving';

type Write = TripActions['save'];

/**
 * The summary's form. What is typed goes to the recorder at once, so that a crash loses none of it.
 */
export function useTripSummary(view: TripView, actions: TripActions) {
  const measured = useMeasuredRow(view);
  const saving = useTripSaving(view);
  const [question, setQuestion] = useState<{ warnings: TripWarning[]; write: Write } | null>(null);
  const form = useForm({
    resolver: zodResolver(tripDetailsFormSchema),
    defaultValues: detailsAsText(view.recording.details ?? NO_DETAILS),
  });

  const keepDraft = useEffectEvent(() => {
    const typed = form.getValues();
    // A half-typed odometer reading must not hold back the note.
    const draft =
      tripDetailsFormSchema.safeParse(typed).data ??
      tripDetailsFormSchema.safeParse({ ...typed, odometerFrom: '', odometerTo: '' }).data;
    if (!draft) return;
    // A mere suggestion is not kept: after "Keep driving" it is made anew.
    const isSuggested = draft.roadTypes.join() === measured.roadTypes.join();
    actions.amend({ details: isSuggested ? { ...draft, roadTypes: [] } : draft });
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => keepDraft() }),
    [form],
  );

  const saveWith = (write: Write) =>
    form.handleSubmit(async (details) => {
      setQuestion(null);
      await saving.save(details, write);
    })();

  async function saveOrAsk(details: TripDetails, write: Write) {
    const warnings = await saving.findWarnings(details);
    if (warnings.length === 0) await saveWith(write);
    else setQuestion({ warnings, write });
  }

  return {
    form,
    measured,
    warnings: question?.warnings ?? [],
    /** Checks the form, asks if need be, and then hands the details to `write`. */
    save: (write: Write) => void form.handleSubmit((details) => saveOrAsk(details, write))(),
    saveAnyway: () => void (question && saveWith(question.write)),
    keepUnsaved: () => setQuestion(null),
  };
}
