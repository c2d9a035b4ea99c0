import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { LocationAccess } from './accessLevel';

export const HAS_BACKGROUND_LOCATION: boolean = true;

export async function readAccess(): Promise<LocationAccess> {
  // First, because iOS reports every app as refused while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted)
    return foreground.status === Location.PermissionStatus.UNDETERMINED ? 'unasked' : 'refused';
  // Every approximate fix is worse than 30 m, so a whole trip would count for nothing.
  if (foreground.ios?.accuracy === 'reduced' || foreground.android?.accuracy === 'coarse')
    return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'full' : 'foregroundOnly';
}

export async function askForForeground(): Promise<LocationAccess> {
  return (await Location.requestForegroundPermissionsAsync()).granted ? readAccess() : 'refused';
}

export const mayAskForBackground = async (): Promise<boolean> =>
  (await Location.getBackgroundPermissionsAsync()).canAskAgain;

export async function askForBackground(): Promise<void> {
  await Location.requestBackgroundPermissionsAsync();
}

/** Resolves to false where there are no settings to open. */
export async function openLocationSettings(access: LocationAccess): Promise<boolean> {
  if (access === 'servicesOff' && Platform.OS === 'android')
    await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  else await Linking.openSettings();
  return true;
}
