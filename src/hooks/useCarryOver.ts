import { findCarryOver } from '@/services/logbook/records';
import { useLogbookQuery } from './useLogbook';

/** The entry for the km on paper, or null. */
export const useCarryOver = () =>
  useLogbookQuery(['carryOver'], ({ database, accountId }) => findCarryOver(database, accountId));
