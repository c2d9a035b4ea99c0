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

/** A toolbar in Home's footer, quieter than Start trip. */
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
          style={({ pressed }) => [styles.shortcut, pressed && { backgroundColor: palette.raised }]}
        >
          <Icon name={icon} size={22} ink="brandInk" />
          <Label variant="caption" centred maxFontSizeMultiplier={1.2}>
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
    flexWrap: 'wrap',
    marginTop: -space.hair,
    marginHorizontal: -space.tight,
  },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: '30%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.hair,
    borderRadius: corner.control,
  },
});
