import { formatWhole } from '@logbook/core/format';
import { fitExtent, scaleBarMetres } from '@logbook/core/map';
import type { Coordinate } from '@logbook/core/model/fields';
import { useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Label } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useTexts } from '@/contexts/TextsContext';
import { space } from '@/theme';
import type { MapDrawingProps } from './mapContent';

const MARGIN = space.wide;
const PIN = 7;
const ROUNDED = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** The track and its pins to scale, with no map beneath and so no tile service. */
export function TrackSketch(props: MapDrawingProps) {
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size && Math.min(size.width, size.height) > 2 * MARGIN && (
        <Sketch {...props} width={size.width} height={size.height} />
      )}
    </View>
  );
}

function Sketch({
  extent,
  track = [],
  route,
  start,
  end,
  position,
  width,
  height,
}: MapDrawingProps & { width: number; height: number }) {
  const { palette } = useAppearance();
  const { language } = useTexts();
  const { project, metresPerPoint } = fitExtent(extent, width, height, MARGIN);
  const pathOf = (points: readonly Coordinate[]) =>
    points
      .map(project)
      .map(
        ({ x, y }, index) =>
          `${index ? 'L' : 'M'}${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`,
      )
      .join('');
  const trackPath = (bridged: boolean) =>
    track
      .flatMap((segment) => (segment.bridged === bridged ? pathOf(segment.points) : []))
      .join('');
  const [driven, gaps] = [trackPath(false), trackPath(true)];
  const [startPin, endPin, car] = [start, end, position].map((pin) => pin && project(pin));
  const rim = { stroke: palette.bar, strokeWidth: 2 };
  const barMetres = scaleBarMetres((metresPerPoint * width) / 4);
  return (
    <>
      <Svg width={width} height={height}>
        {route && (
          <Path
            testID="map-route"
            d={pathOf(route)}
            stroke={palette.fieldEdge}
            strokeWidth={6}
            {...ROUNDED}
          />
        )}
        {driven ? (
          <Path testID="map-track" d={driven} stroke={palette.brand} strokeWidth={4} {...ROUNDED} />
        ) : null}
        {gaps ? (
          <Path
            testID="map-gaps"
            d={gaps}
            stroke={palette.brand}
            strokeWidth={3}
            strokeDasharray="4 8"
            {...ROUNDED}
          />
        ) : null}
        {endPin && (
          <Rect
            testID="map-end"
            x={endPin.x - PIN}
            y={endPin.y - PIN}
            width={2 * PIN}
            height={2 * PIN}
            fill={palette.danger}
            {...rim}
          />
        )}
        {startPin && (
          <Circle
            testID="map-start"
            cx={startPin.x}
            cy={startPin.y}
            r={PIN}
            fill={palette.good}
            {...rim}
          />
        )}
        {car && (
          <Circle
            testID="map-position"
            cx={car.x}
            cy={car.y}
            r={PIN}
            fill={palette.brand}
            stroke={palette.ink}
            strokeWidth={3}
          />
        )}
      </Svg>
      <View style={styles.scale}>
        <View
          style={[styles.bar, { width: barMetres / metresPerPoint, borderColor: palette.quietInk }]}
        />
        <Label variant="caption" ink="quietInk">
          {barMetres < 1000 ? `${barMetres} m` : `${formatWhole(barMetres / 1000, language)} km`}
        </Label>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scale: {
    position: 'absolute',
    left: space.tight,
    bottom: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.hair,
  },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0 },
});
