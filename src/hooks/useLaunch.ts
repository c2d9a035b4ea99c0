import { useQuery } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { languagePreference, themePreference } from '@/services/preferences';
import { queryClient } from '@/services/queryClient';
import { recorder } from '@/services/recorder';
import { restoreSession } from '@/services/session';
import { fontAssets } from '@/theme/fontAssets';

async function launch() {
  const [theme, language] = await Promise.all([
    themePreference.read(),
    languagePreference.read(),
    restoreSession(),
    recorder.pulse(),
    // The system's typeface is better than no logbook.
    loadFonts(fontAssets).catch(() => undefined),
  ]);
  return { theme, language };
}

/** All that the first screen waits for. None of it needs the network. */
export const useLaunch = () =>
  useQuery(
    { queryKey: ['launch'], queryFn: launch, staleTime: Infinity, retry: false },
    queryClient,
  );
