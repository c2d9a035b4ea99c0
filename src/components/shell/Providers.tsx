import type { Language } from '@logbook/core/model/fields';
import type { ThemeChoice } from '@logbook/core/theme/tokens';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AppearanceProvider } from '@/contexts/AppearanceContext';
import { TextsProvider } from '@/contexts/TextsContext';
import { deviceLanguage } from '@/services/preferences';
import { queryClient } from '@/services/queryClient';
import { GestureRoot } from './GestureRoot';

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
  return (
    <GestureRoot>
      <QueryClientProvider client={queryClient}>
        <AppearanceProvider initial={theme}>
          <TextsProvider initial={language}>{children}</TextsProvider>
        </AppearanceProvider>
      </QueryClientProvider>
    </GestureRoot>
  );
}
