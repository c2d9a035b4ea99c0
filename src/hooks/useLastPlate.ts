import { useLogbookQuery } from './useLogbook';

/** The plate of the newest trip that has one, or an empty text. It is the one field that a new trip is prefilled with. */
export const useLastPlate = () =>
  useLogbookQuery(['lastPlate'], async ({ database, accountId }) => {
    const [trip] = await database.all<{ plate: string }>(
      `SELECT body ->> 'plate' AS plate FROM records
       WHERE account_id = ? AND kind = 'trip' AND body ->> 'plate' <> '' ORDER BY start_at DESC LIMIT 1`,
      accountId,
    );
    return trip?.plate ?? '';
  });
