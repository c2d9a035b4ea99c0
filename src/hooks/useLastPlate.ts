import { readLastPlate } from '@/services/logbook/records';
import { useLogbookQuery } from './useLogbook';

/** The one field that a new trip is prefilled with. */
export const useLastPlate = () =>
  useLogbookQuery(['lastPlate'], ({ database, accountId }) => readLastPlate(database, accountId));
