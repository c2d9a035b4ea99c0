import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';
import { version } from './package.json';

const { env } = process;
const APP_ID = env.APP_ID || 'at.l17logbook.app';
const BRAND = '#6366f1';
const MAPS_KEYS = { ios: env.GOOGLE_MAPS_IOS_KEY, android: env.GOOGLE_MAPS_ANDROID_KEY };

const IOS_TEXTS = {
  en: {
    CFBundleDisplayName: 'L17 Logbook',
    NSLocationWhenInUseUsageDescription:
      'Your location measures the kilometres of a trip. It is read only between Start and Stop.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'This keeps a trip recording while your phone is locked. Outside a trip, no location is read.',
  },
  de: {
    CFBundleDisplayName: 'L17-Fahrtenbuch',
    NSLocationWhenInUseUsageDescription:
      'Dein Standort misst die Kilometer einer Fahrt. Er wird nur zwischen Start und Stopp gelesen.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'So läuft die Aufzeichnung bei gesperrtem Handy weiter. Außerhalb einer Fahrt wird kein Standort gelesen.',
  },
};

const config: ExpoConfig = {
  name: IOS_TEXTS.en.CFBundleDisplayName,
  slug: 'l17-logbook',
  version,
  scheme: 'l17logbook',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    Object.entries(IOS_TEXTS).map(([language, ios]) => [
      language,
      { ios, android: { app_name: ios.CFBundleDisplayName } },
    ]),
  ),
  ios: { bundleIdentifier: APP_ID, infoPlist: { CFBundleAllowMixedLocalizations: true } },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND },
    // The server is the backup. Tracks do not belong in a third party's.
    allowBackup: false,
    // Android delivers fixes as persisted jobs, which it refuses without this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'ACCESS_WIFI_STATE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    ['expo-localization', { supportedLocales: Object.keys(IOS_TEXTS) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: IOS_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          IOS_TEXTS.en.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'react-native-maps',
      { iosGoogleMapsApiKey: MAPS_KEYS.ios, androidGoogleMapsApiKey: MAPS_KEYS.android },
    ],
    // The plugin only uploads source maps, and without a token that step fails the native build.
    ...(env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
  extra: {
    googleMapsPlatforms: Object.entries(MAPS_KEYS).flatMap(([platform, key]) =>
      key ? [platform] : [],
    ),
  },
  // A base path would also move a phone build's assets, so only the browser build sets one.
  experiments: { typedRoutes: true, baseUrl: env.WEB_BASE_PATH },
};

// expo-task-manager's plugin adds the "fetch" mode, which the app does not use.
export default withInfoPlist(config, (plist) => {
  plist.modResults.UIBackgroundModes = ['location'];
  return plist;
});
