import { create } from 'zustand';

interface Session {
  accountId: string | null;
}

export const useSessionStore = create<Session>(() => ({ accountId: null }));
