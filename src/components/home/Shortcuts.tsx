import { useRouter } from 'expo-router';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { space } from '@/theme';

const SHORTCUTS = [
  { href: '/manual-trip', icon: 'create-outline', label: 'liveTrip.addManually' },
  { href: '/exam-routes', icon: 'school-outline', label: 'home.examRoutes' },
  { href: '/export', icon: 'document-text-outline', label: 'home.export' },
  { href: '/replay', icon: 'play-forward-outline', label: 'liveTrip.replay.title' },
] as const;

export function Shortcuts() {
  const { t } = useTexts();
  const router = useRouter();
  return (
    <View style={styles.shortcuts}>
      {SHORTCUTS.filter(({ href }) => href !== '/replay' || Platform.OS === 'web').map(
        ({ href, icon, label }) => (
          <Button
            key={href}
            variant="raised"
            icon={icon}
            label={t(label)}
            style={styles.shortcut}
            onPress={() => router.navigate(href)}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
  shortcut: { flexGrow: 1, maxWidth: '100%' },
});
