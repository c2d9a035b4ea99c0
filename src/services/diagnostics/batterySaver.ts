import { isLowPowerModeEnabledAsync } from 'expo-battery';
import { Linking, Platform } from 'react-native';

export const isBatterySaverOn = (): Promise<boolean> => isLowPowerModeEnabledAsync();

/** Android's saver has a page of its own. Any other limit is set on the app's page. */
export async function openBatterySettings(): Promise<void> {
  if (Platform.OS === 'android' && (await isBatterySaverOn()))
    await Linking.sendIntent('android.settings.BATTERY_SAVER_SETTINGS');
  else await Linking.openSettings();
}
