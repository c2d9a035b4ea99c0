import { useSessionStore } from '@/stores/sessionStore';

export function restoreSession(): Promise<void> {
  useSessionStore.setState({ accountId: 'local' });
  return Promise.resolve();
}
