import { METRES_PER_DEGREE } from '@logbook/core/distance/haversine';
import type { Coordinate } from '@logbook/core/model/fields';
import { Fragment } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import Svg from 'react-native-svg';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { MapDrawingProps } from './mapContent';
import { mapLines } from './mapLines';
import { NUMBERED_PIN_RADIUS as RADIUS, NumberedPin } from './NumberedPin';

const MARGIN = 1.3;
const DASH_POINTS = 8;
const DASHES_ACROSS = 50;

interface Line {
  points: readonly Coordinate[];
  colour: string;
  width: number;
  dashed: boolean;
}

interface Pin {
  at: Coordinate;
  colour: string;
  number?: number;
}

const latLng = ({ lat, lon }: Coordinate) => ({ latitude: lat, longitude: lon });

/**
 * Android's map overwrites the shape at whose index another is inserted, and never clears a dash
 * pattern. So shapes only move, and all are drawn anew when their number or their look changes.
 */
const lookOf = (lines: Line[], pins: Pin[]) =>
  JSON.stringify([
    lines.map(({ colour, dashed }) => [colour, dashed]),
    pins.map(({ colour }) => colour),
  ]);

export function GoogleMap(props: MapDrawingProps) {
  const { extent, start, end, position } = props;
  const { palette, scheme } = useAppearance();
  const lines = mapLines(props).flatMap(({ parts, ink, width, dashes }) =>
    parts.map(({ points }): Line => ({ points, colour: palette[ink], width, dashed: !!dashes })),
  );
  const pins = [
    ...(props.numbered ?? []).map((at, index) => ({
      at,
      colour: palette.caution,
      number: index + 1,
    })),
    { at: start, colour: palette.good },
    { at: end, colour: palette.danger },
    { at: position, colour: palette.brand },
  ].flatMap(({ at, ...look }): Pin[] => (at ? [{ at, ...look }] : []));
  // Google's map for iOS measures dashes in metres on the ground.
  const dash =
    Platform.OS === 'ios'
      ? (Math.max(extent.latSpan, extent.lonSpan) * METRES_PER_DEGREE) / DASHES_ACROSS
      : DASH_POINTS;
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      userInterfaceStyle={scheme}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
      region={{
        ...latLng(extent.centre),
        latitudeDelta: extent.latSpan * MARGIN,
        longitudeDelta: extent.lonSpan * MARGIN,
      }}
    >
      <Fragment key={lookOf(lines, pins)}>
        {lines.map(({ points, colour, width, dashed }, index) => (
          <Polyline
            key={index}
            coordinates={points.map(latLng)}
            strokeColor={colour}
            strokeWidth={width}
            lineDashPattern={dashed ? [dash, dash] : undefined}
          />
        ))}
        {pins.map(({ at, colour, number }, index) =>
          number === undefined ? (
            <Marker key={index} coordinate={latLng(at)} pinColor={colour} />
          ) : (
            <Marker key={index} coordinate={latLng(at)} anchor={{ x: 0.5, y: 0.5 }}>
              <Svg width={2 * RADIUS} height={2 * RADIUS}>
                <NumberedPin x={RADIUS} y={RADIUS} number={number} />
              </Svg>
            </Marker>
          ),
        )}
      </Fragment>
    </MapView>
  );
}
