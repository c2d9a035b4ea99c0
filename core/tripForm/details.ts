import { z } from 'zod';
import { TEXT_LIMITS } from '../model/fields';
import { MAX_ODOMETER_KM, tripDetailsSchema, type TripDetails } from '../model/trip';
import { problem, refuse, textField, withoutUnit } from './fields';

/** Whole km, with or without a mark between the thousands. */
const READING = /^(\d+|\d{1,3}([.,'\s]\d{3})+)$/;

const odometerField = z.string().transform((typed, context) => {
  const reading = withoutUnit(typed);
  if (reading === '') return null;
  const km = Number(reading.replace(/\D/g, ''));
  return READING.test(reading) && km <= MAX_ODOMETER_KM ? km : refuse(context, 'notAnOdometer');
});

/** Turns the optional fields, as typed, into `TripDetails`. */
export const tripDetailsFormSchema = z
  .object({
    roadTypes: tripDetailsSchema.shape.roadTypes,
    note: textField(TEXT_LIMITS.note),
    plate: z.string().trim().toUpperCase().max(TEXT_LIMITS.plate, problem('tooLong')),
    odometerFrom: odometerField,
    odometerTo: odometerField,
    conditions: textField(TEXT_LIMITS.name),
  })
  .refine(
    ({ odometerFrom, odometerTo }) =>
      odometerFrom === null || odometerTo === null || odometerTo >= odometerFrom,
    {
      ...problem('odometerBackwards'),
      path: ['odometerTo'],
    },
  );
export type TripDetailsText = z.input<typeof tripDetailsFormSchema>;

export const detailsAsText = ({
  roadTypes,
  note,
  plate,
  odometerFrom,
  odometerTo,
  conditions,
}: TripDetails): TripDetailsText => ({
  roadTypes,
  note,
  plate,
  odometerFrom: String(odometerFrom ?? ''),
  odometerTo: String(odometerTo ?? ''),
  conditions,
});
