import type { Profile } from '@logbook/core/model/profile';
import { useLogbookEdit } from './useLogbook';

/**
 * Changes some fields of the profile as it is stored now, which may be newer than the one on
 * screen.
 */
export const useProfileEdit = () =>
  useLogbookEdit((logbook, changes: Partial<Profile>) =>
    logbook.update('profile', logbook.accountId, changes),
  );
