import { StatusBar } from 'expo-status-bar';
import { Toast } from '@/components/ui/Toast';
import { useAppearance } from '@/contexts/AppearanceContext';

/** What lies over every screen. */
export function Chrome() {
  const { scheme } = useAppearance();
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Toast />
    </>
  );
}
