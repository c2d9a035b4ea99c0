import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { ROOT } from './run';

type Attributes = { $: Record<string, string> };

function introspect(env: Record<string, string> = {}) {
  const output = execFileSync(
    process.execPath,
    [join(ROOT, 'node_modules/expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: ROOT,
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...env,
      },
    },
  );
  const config = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  return { config, plist: ios.infoPlist, manifest: android.manifest.manifest };
}

const { config, plist, manifest } = introspect();

test('Android gets the permissions that recording needs, and no others', () => {
  const named = (removed: boolean) =>
    (manifest['uses-permission'] as Attributes[])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name']!.replace('android.permission.', ''))
      .sort();
  expect(named(false)).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
  expect(named(true)).toEqual([
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS gets the location background mode, and asks for location alone, in both languages', () => {
  const locationTexts = [
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ];
  expect(plist.UIBackgroundModes).toEqual(['location']);
  // The local network text is the development launcher's, which a release build strips.
  expect(
    Object.keys(plist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSLocalNetworkUsageDescription', ...locationTexts]);
  expect(plist.CFBundleLocalizations).toEqual(['en', 'de']);
  for (const key of locationTexts) {
    expect(plist[key]).toBe(config.locales.en.ios[key]);
    expect(config.locales.de.ios[key]).toContain('Standort');
  }
});

test('Google Maps is used only on a platform that was built with a key', () => {
  expect([config.extra.googleMapsPlatforms, plist.GMSApiKey, config.experiments.baseUrl]).toEqual([
    [],
    undefined,
    undefined,
  ]);
  const keyed = introspect({ GOOGLE_MAPS_ANDROID_KEY: 'test-key' });
  expect(keyed.config.extra.googleMapsPlatforms).toEqual(['android']);
  expect(keyed.manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'test-key' },
  });
});
