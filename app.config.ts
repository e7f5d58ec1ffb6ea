import type { ExpoConfig } from 'expo/config';

// The config loader cannot import from src/. A test keeps these equal to the theme's colours.
const BRAND_COLOR = '#1F5FE0';
const LIGHT_BACKGROUND = '#F5F7FB';
const DARK_BACKGROUND = '#0A1421';

const APPLICATION_ID = 'app.roadtally.driver';

export default function createConfig(): ExpoConfig {
  const apiUrl = process.env.API_URL;
  const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `A release build needs API_URL to be an https:// address, not "${apiUrl ?? ''}"`,
    );
  }

  return {
    name: 'Roadtally',
    slug: 'roadtally',
    scheme: 'roadtally',
    version: '1.0.0',
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      // Without RECEIVE_BOOT_COMPLETED, expo-task-manager crashes at the first fix.
      permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Roadtally records your route and distance between Start and Finish.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: './assets/notification-icon.png',
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 120,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { backgroundColor: DARK_BACKGROUND },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
      'expo-font',
      'expo-localization',
      'expo-sqlite',
    ],
    extra: { apiUrl, hasGoogleMapsKey: Boolean(googleMapsApiKey) },
  };
}
