import { Circle, G, Text } from 'react-native-svg';
import { useAppearance } from '@/contexts/AppearanceContext';
import { typeface, typeSize } from '@/theme';

/** The pin is a circle of this radius, rim included. */
export const NUMBERED_PIN_RADIUS = 11;
/** From the middle of a digit to the line on which it stands. */
const BASELINE = 4;

/** A fault or an instruction on a map. It belongs inside an `Svg`. */
export function NumberedPin({ x, y, number }: { x: number; y: number; number: number }) {
  const { palette } = useAppearance();
  return (
    <G testID="map-number">
      <Circle
        cx={x}
        cy={y}
        r={NUMBERED_PIN_RADIUS - 1}
        fill={palette.caution}
        stroke={palette.bar}
        strokeWidth={2}
      />
      <Text
        x={x}
        y={y + BASELINE}
        textAnchor="middle"
        fontSize={typeSize.caption}
        fontFamily={typeface.strong}
        fill={palette.page}
      >
        {number}
      </Text>
    </G>
  );
}
