import { z } from 'zod';
import { TEXT_LIMITS } from '../model/fields';
import { MAX_ODOMETER_KM, tripDetailsSchema, type TripDetails } from '../model/trip';
import { problem, refuse, textField, withoutUnit } from './fields';

/** Whole km, with or without a mark between the thousands. */
const READING = /^(\d+|\d{1,3}([.,'\s]\d{3})+)$/;

export const odometerField = z.string().transform((typed, context) => {
  const reading = withoutUnit(typed);
  if (reading === '') return null;
  const km = Number(reading.replace(/\D/g, ''));
  return READING.test(reading) && km <= MAX_ODOMETER_KM ? km : refuse(context, 'notAnOdometer');
});

export const plateField = z
  .string()
  .trim()
  .toUpperCase()
  .max(TEXT_LIMITS.plate, problem('tooLong'));

/** Turns the optional fields, as typed, into `TripDetails`. */
export const tripDetailsFormSchema = z
  .object({
    via: textField(TEXT_LIMITS.place),
    roadTypes: tripDetailsSchema.shape.roadTypes,
    note: textField(TEXT_LIMITS.note),
    plate: plateField,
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
  via,
  roadTypes,
  note,
  plate,
  odometerFrom,
  odometerTo,
  conditions,
}: TripDetails): TripDetailsText => ({
  via,
  roadTypes,
  note,
  plate,
  odometerFrom: String(odometerFrom ?? ''),
  odometerTo: String(odometerTo ?? ''),
  conditions,
});
