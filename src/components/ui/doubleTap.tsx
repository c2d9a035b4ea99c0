import { useEffect, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { TOUCH_TARGET } from '@/theme';

const DOUBLE_TAP_MS = 400;

interface Tap {
  pageX: number;
  pageY: number;
}

const useLastTap = create<{ tap: Tap | null }>(() => ({ tap: null }));

/** An `onPress` for a control that may put something else under the finger. */
export const oncePerTap = (onPress: () => void) => (event?: GestureResponderEvent) => {
  // A key press has no position.
  const { pageX, pageY } = event?.nativeEvent ?? {};
  useLastTap.setState({ tap: pageX && pageY ? { pageX, pageY } : null });
  onPress();
};

/**
 * Covers the place of the last tap for a moment, after that tap and again when its screen or dialog
 * appears. Otherwise the second half of a double tap on Start would land on Stop.
 */
export function DoubleTapShield() {
  const { tap } = useLastTap();
  const [expired, setExpired] = useState<Tap | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setExpired(tap), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap]);
  if (!tap || tap === expired) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <View collapsable={false} style={[styles.shield, { left: tap.pageX, top: tap.pageY }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'box-none' },
  shield: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: -TOUCH_TARGET / 2,
  },
});
