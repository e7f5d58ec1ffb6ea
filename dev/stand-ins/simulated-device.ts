import { createStore, type Store } from '@/lib/store';
import type { Clock } from '@/services/clock';
import type { Connectivity } from '@/services/connectivity';
import type { LocationAccess, LocationService } from '@/services/location';
import type { Services } from '@/services/services';
import type { SqlDriver } from '@/services/sql-driver';

export interface DeviceState {
  locationAccess: LocationAccess;
  /** What the permission prompt answers. */
  promptResult: LocationAccess;
  isUpdatingLocation: boolean;
  locationStartCount: number;
  isOnline: boolean;
  /** `full` fails writes, `unreadable` fails reads, and `stalled` delays reads until it changes. */
  storage: 'ok' | 'full' | 'unreadable' | 'stalled';
  clockOffsetMs: number;
}

const DEFAULT_DEVICE_STATE: DeviceState = {
  locationAccess: 'undetermined',
  promptResult: 'granted',
  isUpdatingLocation: false,
  locationStartCount: 0,
  isOnline: true,
  storage: 'ok',
  clockOffsetMs: 0,
};

/** A phone whose permission, network, storage and clock are set from outside. */
export interface SimulatedDevice extends Store<DeviceState> {
  clock: Clock;
  connectivity: Connectivity;
  location: LocationService;
  setTime(time: number): void;
  wrapFetch(fetch: Services['fetch']): Services['fetch'];
  wrapSqlDriver(driver: SqlDriver): SqlDriver;
}

export function createSimulatedDevice(
  initialState: Partial<DeviceState> = {},
  baseClock: Clock = { getTime: () => Date.now() },
): SimulatedDevice {
  const store = createStore({ ...DEFAULT_DEVICE_STATE, ...initialState });
  const connectivity = createStore({ isOnline: store.getState().isOnline });
  store.subscribe(({ isOnline }) => connectivity.updateState({ isOnline }));

  async function checkStorage(sql: string): Promise<void> {
    const isRead = /^select/i.test(sql);
    while (isRead && store.getState().storage === 'stalled') {
      await new Promise<void>((resolve) => {
        const unsubscribe = store.subscribe(() => {
          unsubscribe();
          resolve();
        });
      });
    }
    const { storage } = store.getState();
    if (storage === 'unreadable' && isRead) throw new Error('disk I/O error');
    if (storage === 'full' && /^(insert|update)/i.test(sql))
      throw new Error('database or disk is full');
  }

  return {
    ...store,
    connectivity,
    clock: { getTime: () => baseClock.getTime() + store.getState().clockOffsetMs },
    setTime: (time) => store.updateState({ clockOffsetMs: time - baseClock.getTime() }),
    location: createSimulatedLocation(store),
    wrapFetch: (fetch) => (request) =>
      store.getState().isOnline
        ? fetch(request)
        : Promise.reject(new TypeError('Network request failed')),
    wrapSqlDriver: (driver) => ({
      deleteFile: driver.deleteFile,
      async openConnection(fileName) {
        const connection = await driver.openConnection(fileName);
        return {
          close: connection.close,
          async executeStatement(sql, parameters) {
            await checkStorage(sql);
            return connection.executeStatement(sql, parameters);
          },
        };
      },
    }),
  };
}

function createSimulatedLocation({ getState, updateState }: Store<DeviceState>): LocationService {
  return {
    getAccess: async () => getState().locationAccess,
    async requestAccess() {
      updateState({ locationAccess: getState().promptResult });
      return getState().locationAccess;
    },
    startUpdates: async () =>
      updateState({
        isUpdatingLocation: true,
        locationStartCount: getState().locationStartCount + 1,
      }),
    stopUpdates: async () => updateState({ isUpdatingLocation: false }),
    // Stands for a driver who opens the system settings and allows precise location.
    openSettings: async () => updateState({ locationAccess: 'granted' }),
  };
}
