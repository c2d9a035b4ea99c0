import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useToastStore } from '@/stores/toastStore';
import { COLUMN_WIDTH, space } from '@/theme';
import { KeyboardStickyView } from './keyboard';
import { Notice } from './Notice';

/** Of the screen in front. */
const useFooter = create(() => ({ height: 0 }));

export function useKeepToastsAbove(height: number): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) useFooter.setState({ height });
  }, [isFocused, height]);
}

/** Shows the messages of `showToast` above the main buttons and the keyboard. */
export function Toast() {
  const toasts = useToastStore((state) => state.toasts);
  const { bottom } = useSafeAreaInsets();
  const footer = useFooter();
  const latest = toasts.at(-1);
  useEffect(() => {
    if (latest) AccessibilityInfo.announceForAccessibility(latest.text);
  }, [latest]);
  return (
    <KeyboardStickyView
      testID="toasts"
      offset={{ opened: bottom }}
      style={[styles.toast, { bottom: bottom + footer.height + space.tight }]}
    >
      {toasts.map(({ text, tone }) => (
        <Notice key={text} tone={tone} text={text} />
      ))}
    </KeyboardStickyView>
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
