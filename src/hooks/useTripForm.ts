import { zodResolver } from '@hookform/resolvers/zod';
import type { Trip } from '@logbook/core/model/trip';
import { overlappingTrip, sameTimes } from '@logbook/core/tripForm/times';
import { tripFormSchema, type TripDraft, type TripText } from '@logbook/core/tripForm/trip';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useLogbookEdit } from './useLogbook';
import { useToday } from './useToday';

export interface TripFormOptions {
  initial: TripText;
  courseDate: string;
  /** The trip that is being edited. */
  original?: Trip;
}

/** A trip's form and its saving. A trip that overlaps another is held back as `overlap` until the learner decides. */
export function useTripForm({ initial, courseDate, original }: TripFormOptions) {
  // One id for the life of the form, so that a second tap on Save cannot make a second trip.
  const [id] = useState(() => original?.id ?? randomUUID());
  const [overlap, setOverlap] = useState<{ draft: TripDraft; other: Trip } | null>(null);
  const today = useToday();
  const form = useForm({ defaultValues: initial, resolver: zodResolver(tripFormSchema(id, { courseDate, today, original })) });

  const saving = useLogbookEdit(async (logbook, { draft, anyway }: { draft: TripDraft; anyway?: boolean }) => {
    const other = anyway || sameTimes(draft, original) ? undefined : overlappingTrip(draft, await logbook.trips());
    setOverlap(other ? { draft, other } : null);
    if (!other) await logbook.save('trip', draft);
    return { saved: !other };
  });

  return { form, saving, overlap, dismissOverlap: () => setOverlap(null) };
}
