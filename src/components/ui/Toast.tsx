import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToastStore } from '@/stores/toastStore';
import { COLUMN_WIDTH, space, TOUCH_TARGET } from '@/theme';
import { Notice } from './Notice';

const SHOWN_FOR_MS = 6000;

/** Shows the latest `showToast` message under the top bar, clear of the keyboard and the main buttons. */
export function Toast() {
  const toast = useToastStore((state) => state.toast);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  return (
    <View style={[styles.toast, { top: top + TOUCH_TARGET + space.normal }]}>
      <Notice tone={toast.tone} text={toast.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH, paddingHorizontal: space.normal, pointerEvents: 'none' },
});
