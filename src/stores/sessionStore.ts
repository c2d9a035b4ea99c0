import { create } from 'zustand';

/**
 * `restoring`: the phone has no profile and has not yet heard whether the server has one.
 * Only `ready` opens the logbook's screens.
 */
export type SessionStage = 'signedOut' | 'restoring' | 'onboarding' | 'ready';

interface Session {
  accountId: string | null;
  email: string | null;
  stage: SessionStage;
}

export const SIGNED_OUT: Session = { accountId: null, email: null, stage: 'signedOut' };

export const useSessionStore = create<Session>(() => SIGNED_OUT);
