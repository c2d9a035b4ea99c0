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
import { mapLines } from './mapLines';
import { NumberedPin } from './NumberedPin';
import { SketchLabels } from './SketchLabels';

const MARGIN = space.wide;
const PIN = 7;
/** What the scale's text and margins take beside its bar. */
const SCALE_ROOM = { width: 64, height: 20 };
const ROUNDED = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/**
 * The track, its pins and the nearby towns to scale, with no map beneath and so no tile service.
 */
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
  start,
  end,
  position,
  numbered = [],
  width,
  height,
  ...content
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
  const [startPin, endPin, car] = [start, end, position].map((pin) => pin && project(pin));
  const rim = { stroke: palette.bar, strokeWidth: 2 };
  const barMetres = scaleBarMetres((metresPerPoint * width) / 4);
  const scaleBox = {
    x: 0,
    y: height - SCALE_ROOM.height,
    width: barMetres / metresPerPoint + SCALE_ROOM.width,
    height: SCALE_ROOM.height,
  };
  return (
    <>
      <Svg width={width} height={height}>
        {mapLines(content).map(({ id, parts, ink, width: weight, dashes }) => (
          <Path
            key={id}
            testID={`map-${id}`}
            d={parts.map(({ points }) => pathOf(points)).join('')}
            stroke={palette[ink]}
            strokeWidth={weight}
            strokeDasharray={dashes}
            {...ROUNDED}
          />
        ))}
        <SketchLabels
          {...{ start, end, numbered, width, height, project, metresPerPoint }}
          keepClear={[scaleBox]}
        />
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
        {numbered.map((pin, index) => (
          <NumberedPin key={index} {...project(pin)} number={index + 1} />
        ))}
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
        <Label variant="caption" ink="quietInk" allowFontScaling={false}>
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
