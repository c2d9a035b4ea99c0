import { useRouter } from 'expo-router';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Label } from '@/components/ui';
import { oncePerTap } from '@/components/ui/doubleTap';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useTexts } from '@/contexts/TextsContext';
import { corner, space, TOUCH_TARGET } from '@/theme';

const SHORTCUTS = [
  { href: '/manual-trip', icon: 'create-outline', label: 'home.addManually' },
  { href: '/exam-routes', icon: 'map-outline', label: 'home.examRoutes' },
  { href: '/export', icon: 'document-text-outline', label: 'home.export' },
] as const;

/** A toolbar in Home's footer, quieter than Start trip. Like a tab bar, it keeps to one row. */
export function Shortcuts() {
  const { t } = useTexts();
  const { palette } = useAppearance();
  const router = useRouter();
  return (
    <View style={styles.shortcuts}>
      {SHORTCUTS.map(({ href, icon, label }) => (
        <Pressable
          key={href}
          role="button"
          aria-label={t(label)}
          onPress={oncePerTap(() => router.navigate(href))}
          style={({ pressed }) => [
            styles.shortcut,
            href === '/manual-trip' && styles.givesWay,
            pressed && { backgroundColor: palette.raised },
          ]}
        >
          <Icon name={icon} size={22} ink="brandInk" />
          <Label variant="caption" centred maxFontSizeMultiplier={1.1}>
            {t(label)}
          </Label>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    marginTop: -space.hair,
    marginHorizontal: -space.tight,
  },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.hair,
    borderRadius: corner.control,
  },
  // Its label alone has a space to break at in both languages.
  givesWay: { flexShrink: 1 },
});
