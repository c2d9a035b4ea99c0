import { Stack, useSitemap } from 'expo-router';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useProfileLanguage } from '@/hooks/useProfileLanguage';
import { useSessionStore } from '@/stores/sessionStore';
import { CrashScreen } from './CrashScreen';

const OUTSIDE_THE_LOGBOOK = ['sign-in', 'onboarding', '+not-found'];

/** Every other file in `app/`, so that a new screen is closed to the signed-out by default. */
function useLogbookRoutes(): string[] {
  const names = (useSitemap()?.children ?? [])
    .filter(({ isInternal }) => !isInternal)
    .map(({ contextKey }) => contextKey.replace(/^\.\/|\.tsx?$/g, ''))
    .filter((name) => !OUTSIDE_THE_LOGBOOK.includes(name));
  // A closed route leads to the first open one.
  return [...new Set(['index', ...names])];
}

export function AppStack() {
  const { palette } = useAppearance();
  const stage = useSessionStore((session) => session.stage);
  const logbookRoutes = useLogbookRoutes();
  useProfileLanguage();
  return (
    <Stack
      // A screen fails alone, so that the way back, the language and a running trip's pulse stay.
      unstable_screenErrorBoundary={CrashScreen}
      screenOptions={{
        headerShown: false,
        animation: 'slide_from_right',
        // From iOS 26 on, dragging a track's handle to the right would also leave the screen.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: palette.page },
      }}
    >
      <Stack.Protected guard={stage === 'ready'}>
        {logbookRoutes.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={stage === 'onboarding'}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'signedOut' || stage === 'restoring'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
