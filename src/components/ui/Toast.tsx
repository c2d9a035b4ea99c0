import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastStore } from '@/stores/toastStore';
import { COLUMN_WIDTH, space, TOUCH_TARGET } from '@/theme';
import { Notice } from './Notice';

/** Shows the messages of `showToast` above the main button, where they hide no figure. */
export function Toast() {
  const toasts = useToastStore((state) => state.toasts);
  const { bottom } = useSafeAreaInsets();
  const latest = toasts.at(-1);
  useEffect(() => {
    if (!latest) return;
    // The keyboard would cover a failure.
    if (latest.tone === 'danger') Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(latest.text);
  }, [latest]);
  return (
    <View style={[styles.toast, { bottom: bottom + 2 * TOUCH_TARGET }]}>
      {toasts.map(({ text, tone }) => (
        <Notice key={text} tone={tone} text={text} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    gap: space.tight,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: space.normal,
    pointerEvents: 'none',
  },
});
