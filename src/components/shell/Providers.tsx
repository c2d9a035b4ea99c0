import type { Language } from '@logbook/core/model/fields';
import type { ThemeChoice } from '@logbook/core/theme/tokens';
import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { AppearanceProvider } from '@/contexts/AppearanceContext';
import { TextsProvider } from '@/contexts/TextsContext';
import { deviceLanguage } from '@/services/preferences';
import { queryClient } from '@/services/queryClient';
import { GestureRoot } from './GestureRoot';

// The router would hide it while the database is still being opened, and show an empty screen.
void SplashScreen.preventAutoHideAsync();

interface ProvidersProps {
  theme?: ThemeChoice;
  language?: Language;
  children: ReactNode;
}

export function Providers({
  theme = 'system',
  language = deviceLanguage(),
  children,
}: ProvidersProps) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <GestureRoot>
      <QueryClientProvider client={queryClient}>
        <AppearanceProvider initial={theme}>
          <TextsProvider initial={language}>
            <KeyboardProvider>{children}</KeyboardProvider>
          </TextsProvider>
        </AppearanceProvider>
      </QueryClientProvider>
    </GestureRoot>
  );
}
