import { execFileSync } from 'node:child_process';

import { BRAND_COLOR, DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';

/** Returns the configuration with every plugin applied, as a native build would see it. */
function introspectConfig(environment) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment };
  return JSON.parse(
    execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      env,
      encoding: 'utf8',
      stdio: 'pipe',
    }),
  );
}

const config = introspectConfig({ GOOGLE_MAPS_API_KEY: 'maps-key' });
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config._internal.modResults.ios;

it('declares exactly the Android permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

it('enables background location on iOS', () => {
  expect(infoPlist.UIBackgroundModes).toContain('location');
});

it('asks iOS for no "Always" location, motion or Face ID', () => {
  expect(Object.keys(infoPlist).filter((key) => /Location|Motion|FaceID/.test(key))).toEqual([
    'NSLocationWhenInUseUsageDescription',
  ]);
});

it('passes the maps key to the manifest and tells the app', () => {
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
  });
  expect(config.extra.hasGoogleMapsKey).toBe(true);
});

it('uses the theme’s colours for the icon and splash screen', () => {
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  expect([
    config.android.adaptiveIcon.backgroundColor,
    splash.backgroundColor,
    splash.dark.backgroundColor,
  ]).toEqual([BRAND_COLOR, LIGHT_COLORS.background, DARK_COLORS.background]);
});

it('refuses a release build without HTTPS', () => {
  expect(() =>
    introspectConfig({ NODE_ENV: 'production', API_URL: 'http://api.example.com' }),
  ).toThrow('https://');
});
