import { MARK } from '@logbook/core/theme/mark';
import Svg, { Path, Rect } from 'react-native-svg';
import { useAppearance } from '@/contexts/AppearanceContext';

export function Mark({ size = 28 }: { size?: number }) {
  const { palette } = useAppearance();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`} aria-hidden>
      <Rect width={MARK.size} height={MARK.size} rx={MARK.cornerRadius} fill={palette.brand} />
      <Path d={MARK.road} fill="none" stroke={palette.onFill} strokeWidth={MARK.roadWidth} />
      <Path
        d={MARK.road}
        fill="none"
        stroke={palette.brand}
        strokeWidth={MARK.lineWidth}
        strokeDasharray={MARK.dashes}
      />
    </Svg>
  );
}
