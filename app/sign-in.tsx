import { RestoreScreen } from '@/components/account/RestoreScreen';
import { WelcomeScreen } from '@/components/account/WelcomeScreen';
import { useSyncState } from '@/hooks/useSyncState';

export default function SignIn() {
  return useSyncState().restoring ? <RestoreScreen /> : <WelcomeScreen />;
}
