import type { Trip } from '@logbook/core/model/trip';
import { ApiFailure } from '../ApiFailure';
import type { Db } from '../database/tables';
import { findBody } from './records';

export const noSuchTrip = () => new ApiFailure('not_found', 'There is no such trip');

export async function requireTrip(db: Db, userId: string, tripId: string): Promise<Trip> {
  const trip = await findBody(db, userId, 'trip', tripId);
  if (trip === undefined) throw noSuchTrip();
  if (trip === null) throw new ApiFailure('deleted', 'This trip has been deleted');
  return trip;
}
