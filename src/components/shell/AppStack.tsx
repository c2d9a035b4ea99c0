import { Stack } from 'expo-router';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useProfileLanguage } from '@/hooks/useProfileLanguage';
import { useSessionStore } from '@/stores/sessionStore';

/** Home comes first, since a route that is closed leads to the first open one. A route missing here would be open to anyone. */
const LOGBOOK_ROUTES = [
  'index',
  'drive',
  'replay',
  'manual-trip',
  'history',
  'trip/[id]',
  'edit-trip/[id]',
  'deadlines',
  'export',
  'exam-routes',
  'practice/[id]',
  'settings',
];

export function AppStack() {
  const { palette } = useAppearance();
  const stage = useSessionStore((session) => session.stage);
  useProfileLanguage();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: 'slide_from_right',
        contentStyle: { backgroundColor: palette.page },
      }}
    >
      <Stack.Protected guard={stage === 'ready'}>
        {LOGBOOK_ROUTES.map((name) => (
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
