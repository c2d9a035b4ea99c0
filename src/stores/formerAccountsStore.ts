import { create } from 'zustand';
import type { Ending } from '@/services/account/localValues';

interface FormerAccounts {
  /** For Sign-in to explain. */
  ending: { reason: Ending['reason']; unsentTrips: number } | null;
  /**
   * The logbook of an account that the server has lost, which the account `heirId` may take over.
   */
  orphan: { accountId: string; heirId: string; trips: number; km: number } | null;
}

export const useFormerAccountsStore = create<FormerAccounts>(() => ({
  ending: null,
  orphan: null,
}));
