import { carryOverTrip, type CarryOver } from '@logbook/core/carryOver';
import { RecordDeletedError, type SaveRecord } from './Logbook';

/**
 * Takes the first id that has not been deleted. Two phones thus write the same record, and the
 * paper's km can never count twice.
 */
export async function saveCarryOver(
  save: SaveRecord,
  carryOver: CarryOver,
  shown?: CarryOver,
): Promise<void> {
  for (let n = 1; ; n++) {
    const id = `paper-${n}`;
    try {
      return await save('trip', carryOverTrip(id, carryOver), shown && carryOverTrip(id, shown));
    } catch (error) {
      if (!(error instanceof RecordDeletedError)) throw error;
    }
  }
}
