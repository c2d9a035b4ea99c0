import { carsOf, usualPlate } from '@logbook/core/cars/cars';
import type { Logbook } from '@/services/logbook/Logbook';
import { readPlateUses } from '@/services/logbook/records';
import { useLogbookQuery } from './useLogbook';

async function readCars(logbook: Logbook) {
  const uses = await readPlateUses(logbook.database, logbook.accountId);
  const all = carsOf(await logbook.list('car'), uses);
  return { all, plateFor: (companionId?: string) => usualPlate(all, uses, companionId) };
}
export type Cars = Awaited<ReturnType<typeof readCars>>;

export const useCars = () => useLogbookQuery(['cars'], readCars);
