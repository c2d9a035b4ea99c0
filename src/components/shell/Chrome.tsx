import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Appearance } from 'react-native';
import { Toast } from '@/components/ui/Toast';
import { useAppearance } from '@/contexts/AppearanceContext';

/** What lies over every screen. */
export function Chrome() {
  const { scheme, choice } = useAppearance();
  // The phone's own parts, such as pickers, the keyboard and Android's navigation bar, follow this.
  useEffect(
    () => Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
    [choice],
  );
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Toast />
    </>
  );
}
