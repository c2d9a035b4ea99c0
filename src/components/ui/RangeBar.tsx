import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { corner, TOUCH_TARGET, type Palette } from '@/theme';

const HANDLE = 28;
const SNAP_POINTS = 8;
const TREMBLE_POINTS = 4;

type Handle = 'start' | 'end';

interface RangeBarProps {
  length: number;
  /** Without it, the bar marks one place, as a map's position does. */
  start?: number;
  end: number;
  /** The coloured parts. By default, the range itself. */
  bands?: readonly (Record<Handle, number> & { ink: keyof Palette })[];
  /** `value` may lie outside the bar. `snap` is how precisely a finger can point. */
  onDrag: (handle: Handle, value: number, snap: number) => void;
}

/**
 * A track laid out straight, with a map's two pins as handles. Put buttons beside it for screen
 * readers and keyboards.
 */
export function RangeBar({ length, start, end, bands, onDrag }: RangeBarProps) {
  const { palette } = useAppearance();
  const [width, setWidth] = useState(0);
  const held = useRef<{ handle: Handle; x: number; y: number; zeroX: number }>(null);
  const perPoint = length / Math.max(1, width - HANDLE);

  function touch({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent) {
    const value = (locationX - HANDLE / 2) * perPoint;
    const handle = start !== undefined && value < (start + end) / 2 ? 'start' : 'end';
    held.current = { handle, x: pageX, y: pageY, zeroX: pageX - locationX + HANDLE / 2 };
    return false;
  }

  /** A finger that sets off up or down is scrolling, and must not change any km. */
  function isDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    if (!held.current) return false;
    const [across, down] = [Math.abs(pageX - held.current.x), Math.abs(pageY - held.current.y)];
    if (Math.max(across, down) < TREMBLE_POINTS) return false;
    if (down > across) letGo();
    return across >= down;
  }

  function letGo() {
    held.current = null;
  }

  function drag({ nativeEvent: { pageX } }: GestureResponderEvent) {
    if (!held.current) return;
    onDrag(held.current.handle, (pageX - held.current.zeroX) * perPoint, SNAP_POINTS * perPoint);
  }

  const pin = (value: number, backgroundColor: string, borderRadius: number) => [
    styles.handle,
    { left: value / perPoint, backgroundColor, borderRadius, borderColor: palette.card },
  ];
  return (
    <View
      aria-hidden
      testID="range-bar"
      style={styles.bar}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={touch}
      onMoveShouldSetResponder={isDrag}
      onResponderTerminationRequest={() => false}
      // Keeps Android's scroll view from taking the drag over.
      onResponderGrant={() => true}
      onResponderMove={drag}
      onResponderRelease={letGo}
      onPointerUp={letGo}
    >
      <View style={[styles.rail, { backgroundColor: palette.fieldEdge }]} />
      {(bands ?? [{ start: start ?? end, end, ink: 'brand' }]).map((band, index) => (
        <View
          key={index}
          style={[
            styles.band,
            {
              left: HANDLE / 2 + band.start / perPoint,
              width: (band.end - band.start) / perPoint,
              backgroundColor: palette[band.ink],
            },
          ]}
        />
      ))}
      {start === undefined ? (
        <View testID="handle-end" style={pin(end, palette.brand, corner.pill)} />
      ) : (
        <>
          <View testID="handle-start" style={pin(start, palette.good, corner.pill)} />
          <View testID="handle-end" style={pin(end, palette.danger, corner.control / 2)} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: TOUCH_TARGET,
    justifyContent: 'center',
    pointerEvents: 'box-only',
    // A browser would take a sideways drag for a scroll too, and drop its last moves.
    touchAction: 'pan-y',
  },
  rail: { height: 2, marginHorizontal: HANDLE / 2 },
  band: { position: 'absolute', height: 8 },
  handle: { position: 'absolute', width: HANDLE, height: HANDLE, borderWidth: 3 },
});
