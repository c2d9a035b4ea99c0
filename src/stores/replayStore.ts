import { create } from 'zustand';

export const REPLAY_SPEEDS = [1, 10, 60, 300] as const;

export const useReplayStore = create<{ speed: number; finished: boolean }>(() => ({
  speed: 60,
  finished: false,
}));
