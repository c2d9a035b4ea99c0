import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToastStore } from '@/stores/toastStore';
import { COLUMN_WIDTH, space, TOUCH_TARGET } from '@/theme';
import { Notice } from './Notice';

const SHOWN_FOR_MS = 6000;

/** Shows the latest `showToast` message above the main button, where it hides no figure. */
export function Toast() {
  const toast = useToastStore((state) => state.toast);
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    // The keyboard would cover a failure.
    if (toast.tone === 'danger') Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  return (
    <View style={[styles.toast, { bottom: bottom + 2 * TOUCH_TARGET }]}>
      <Notice tone={toast.tone} text={toast.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH, paddingHorizontal: space.normal, pointerEvents: 'none' },
});
