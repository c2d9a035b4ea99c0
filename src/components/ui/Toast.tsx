import { useEffect, useId } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFooterHeights, useToastStore } from '@/stores/toastStore';
import { COLUMN_WIDTH, space, TOUCH_TARGET } from '@/theme';
import { Notice } from './Notice';

export function useKeepToastsAbove(footerHeight: number): void {
  const id = useId();
  useEffect(() => {
    useFooterHeights.setState({ [id]: footerHeight });
    return () => useFooterHeights.setState(({ [id]: _own, ...others }) => others, true);
  }, [id, footerHeight]);
}

/** Shows the messages of `showToast` above the main buttons, where they hide no figure. */
export function Toast() {
  const toasts = useToastStore((state) => state.toasts);
  const { bottom } = useSafeAreaInsets();
  const footer = useFooterHeights((heights) => Math.max(TOUCH_TARGET, ...Object.values(heights)));
  const latest = toasts.at(-1);
  useEffect(() => {
    if (!latest) return;
    // The keyboard would cover a failure.
    if (latest.tone === 'danger') Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(latest.text);
  }, [latest]);
  return (
    <View testID="toasts" style={[styles.toast, { bottom: bottom + footer + space.tight }]}>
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
