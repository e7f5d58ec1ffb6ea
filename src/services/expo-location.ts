import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import { t } from '@/i18n';
import { BRAND_COLOR } from '@/theme/colors';

import {
  type LocationAccess,
  type LocationFix,
  type LocationService,
  normalizeFix,
} from './location';

const TASK_NAME = 'roadtally-route-recording';
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

/**
 * Registers the background task. Call this at module scope of the entry file: a headless start
 * mounts no component, and an event for an undefined task unregisters it.
 */
export function defineLocationTask(handleFixes: (fixes: LocationFix[]) => Promise<void>): void {
  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
    TASK_NAME,
    async ({ data, error }) => {
      // An error event has no data. Home reports the resulting absence of fixes.
      if (error) throw new Error(`Location task failed with code ${error.code}`);
      await handleFixes(data.locations.map(convertLocationToFix));
    },
  );
}

export const expoLocation: LocationService = {
  getAccess: async () => resolveAccess(await Location.getForegroundPermissionsAsync()),

  async requestAccess() {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (permission.granted && requiresNotificationPermission()) {
      // A refusal only hides the notification; recording works either way.
      await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
    }
    return resolveAccess(permission);
  },

  startUpdates: () =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      // Android requires both intervals to be met, so the recorder applies "15 s or 30 m" itself.
      timeInterval: 1000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.AutomotiveNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: t('route.notificationTitle'),
        notificationBody: t('route.notificationBody'),
        notificationColor: BRAND_COLOR,
      },
    }),

  async stopUpdates() {
    // Stopping an unregistered task throws.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },

  async openSettings() {
    const isAndroidLocationOff =
      Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync());
    if (isAndroidLocationOff) await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    else await Linking.openSettings();
  },
};

function requiresNotificationPermission(): boolean {
  return Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL;
}

async function resolveAccess(
  permission: Location.LocationPermissionResponse,
): Promise<LocationAccess> {
  // iOS reports the permission as denied while location services are off, so check those first.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  if (permission.status === 'undetermined') return 'undetermined';
  if (!permission.granted) return 'denied';
  const isApproximate =
    permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}

function convertLocationToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return normalizeFix({
    recordedAt: timestamp,
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
  });
}
