import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { GoogleMap } from './GoogleMap';
import { TrackSketch } from './TrackSketch';

const keyedPlatforms = (Constants.expoConfig?.extra?.googleMapsPlatforms ?? []) as string[];

/** Google's map view crashes the app when it was built without a key. */
export const MapDrawing = keyedPlatforms.includes(Platform.OS) ? GoogleMap : TrackSketch;
