import { METRES_PER_DEGREE } from '@logbook/core/distance/haversine';
import type { Coordinate } from '@logbook/core/model/fields';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { MapDrawingProps } from './mapContent';

const MARGIN = 1.3;
const DASH_POINTS = 8;
const DASHES_ACROSS = 50;

const latLng = ({ lat, lon }: Coordinate) => ({ latitude: lat, longitude: lon });

export function GoogleMap({ extent, track = [], route, start, end, position }: MapDrawingProps) {
  const { palette, scheme } = useAppearance();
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
      {route && (
        <Polyline coordinates={route.map(latLng)} strokeColor={palette.fieldEdge} strokeWidth={6} />
      )}
      {track.map(({ points, bridged }, index) => (
        <Polyline
          key={`${index} ${bridged}`}
          coordinates={points.map(latLng)}
          strokeColor={palette.brand}
          strokeWidth={4}
          lineDashPattern={bridged ? [dash, dash] : undefined}
        />
      ))}
      {start && <Marker coordinate={latLng(start)} pinColor={palette.good} />}
      {end && <Marker coordinate={latLng(end)} pinColor={palette.danger} />}
      {position && <Marker coordinate={latLng(position)} pinColor={palette.brand} />}
    </MapView>
  );
}
