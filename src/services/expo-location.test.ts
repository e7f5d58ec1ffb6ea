import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';

import { defineLocationTask, expoLocation } from './expo-location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  ActivityType: { AutomotiveNavigation: 2 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true };

function runTask(event) {
  const handleFixes = jest.fn();
  defineLocationTask(handleFixes);
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;
  return executeTask(event).then(() => handleFixes.mock.lastCall[0]);
}

it.each([
  [GRANTED, true, 'granted'],
  [{ ...GRANTED, android: { accuracy: 'coarse' } }, true, 'approximate'],
  [{ ...GRANTED, ios: { accuracy: 'reduced' } }, true, 'approximate'],
  [{ status: 'denied', granted: false }, true, 'denied'],
  [{ status: 'undetermined', granted: false }, true, 'undetermined'],
  [GRANTED, false, 'servicesOff'],
])('maps permission %j with services %s to %s', async (permission, areServicesEnabled, access) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);
  expect(await expoLocation.getAccess()).toBe(access);
});

it('asks Android 13 for the notification permission', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);

  await expoLocation.requestAccess();

  platform.restore();
  expect(request).toHaveBeenCalledWith('android.permission.POST_NOTIFICATIONS');
});

it('requests unpaused fixes every second under the "Recording route" notification', async () => {
  await expoLocation.startUpdates();
  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    accuracy: 4,
    timeInterval: 1000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Recording route' },
  });
});

it('does not stop a task that is not registered', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
  await expoLocation.stopUpdates();
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('normalizes unknown accuracy, unknown speed and fractional times', async () => {
  const location = {
    timestamp: 1000.6,
    coords: { latitude: 37.5, longitude: 127, accuracy: 0, speed: -1 },
  };
  expect(await runTask({ data: { locations: [location] }, error: null })).toEqual([
    { recordedAt: 1001, lat: 37.5, lng: 127, accuracyM: null, speedMps: null },
  ]);
});

it('reports an error event, which has no data', async () => {
  await expect(runTask({ data: null, error: { code: 1 } })).rejects.toThrow(
    'Location task failed with code 1',
  );
});
