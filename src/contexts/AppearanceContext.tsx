import { palettes, type Palette, type Scheme, type ThemeChoice } from '@logbook/core/theme/tokens';
import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { themePreference } from '@/services/preferences';

interface Appearance {
  palette: Palette;
  scheme: Scheme;
  choice: ThemeChoice;
  choose: (choice: ThemeChoice) => Promise<void>;
}

const AppearanceContext = createContext<Appearance | null>(null);

export function AppearanceProvider({
  initial,
  children,
}: {
  initial: ThemeChoice;
  children: ReactNode;
}) {
  const [choice, setChoice] = useState(initial);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? systemScheme : choice;
  const appearance = useMemo<Appearance>(
    () => ({
      palette: palettes[scheme],
      scheme,
      choice,
      choose: (next) => {
        setChoice(next);
        return themePreference.write(next);
      },
    }),
    [choice, scheme],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

export function useAppearance(): Appearance {
  const appearance = useContext(AppearanceContext);
  if (!appearance) throw new Error('useAppearance needs an AppearanceProvider');
  return appearance;
}
