import { File, Paths } from 'expo-file-system';
import { useSessionStore } from '@/stores/sessionStore';

/** The latest protocol. It outlives the share sheet, since the receiving app may read it later. */
export const protocolFile = () => new File(Paths.cache, 'L17-Fahrtenprotokoll.pdf');

/** It names the learner and every trip, so it goes with the session. */
export function removeProtocolAtSignOut(): void {
  useSessionStore.subscribe(({ accountId }) => {
    if (accountId === null && protocolFile().exists) protocolFile().delete();
  });
}
