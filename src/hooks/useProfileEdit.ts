import type { Profile } from '@logbook/core/model/profile';
import { useLogbookEdit } from './useLogbook';

/** Changes some fields of the profile as it is stored now, which may be newer than the one on screen. */
export const useProfileEdit = () =>
  useLogbookEdit(async (logbook, changes: Partial<Profile>) => {
    const profile = await logbook.profile();
    if (!profile) throw new Error('There is no profile to change');
    await logbook.save('profile', { ...profile, ...changes });
  });
