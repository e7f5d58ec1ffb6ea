import { randomUUID } from 'node:crypto';

import { createMemoryServer } from '@dev/stand-ins/memory-server';
import { createSimulatedDevice, type DeviceState } from '@dev/stand-ins/simulated-device';
import { createSqlJsDriver } from '@dev/stand-ins/sqljs-driver';
import { createMemoryStorage, createPlainTokenStore } from '@dev/stand-ins/storage';

import { createApiClient } from '@/api/client';
import { createDatabaseRegistry } from '@/db/database-registry';
import { restoreSession } from '@/features/auth/session';
import { createRouteRecorder } from '@/features/route/route-recorder';
import { downloadRoutes, exchangeChanges } from '@/features/sync/sync-run';
import type { Services } from '@/services/services';

import { createFakeDocuments } from './fake-documents';
import { FakeRouteMap } from './fake-route-map';
import { LOCALE, NOW } from './fixtures';

export const CREDENTIALS = { email: 'driver@example.com', password: 'correct horse battery' };

export type TestServer = Pick<Services, 'apiUrl' | 'fetch'>;

export function createTestServer(): TestServer {
  const app = createMemoryServer();
  return { apiUrl: 'http://api.test', fetch: async (request) => app.fetch(request) };
}

/** A phone's services on real SQLite. Its clock moves only when a test sets it. */
export function createTestServices(
  server = createTestServer(),
  deviceState: Partial<DeviceState> = {},
) {
  const device = createSimulatedDevice(
    { locationAccess: 'granted', ...deviceState },
    { getTime: () => NOW },
  );
  const driver = createSqlJsDriver();
  const storedValues = new Map<string, string>();
  const storage = createMemoryStorage(storedValues);
  const fetch = jest.fn(device.wrapFetch(server.fetch));
  const services: Services = {
    apiUrl: server.apiUrl,
    fetch,
    clock: device.clock,
    connectivity: device.connectivity,
    createId: randomUUID,
    databases: createDatabaseRegistry(device.wrapSqlDriver(driver), device.clock),
    documents: createFakeDocuments(),
    locale: LOCALE,
    location: device.location,
    RouteMap: FakeRouteMap,
    storage,
    tokenStore: createPlainTokenStore(storage),
  };
  return { services, device, driver, fetch, storedValues };
}

export async function createTestPhone(
  server = createTestServer(),
  mode: 'register' | 'signIn' = 'register',
  credentials = CREDENTIALS,
) {
  const testServices = createTestServices(server);
  const { services } = testServices;
  const session = await restoreSession(services);
  await session[mode](credentials);
  const userId = session.getState().account!.user.id;
  const database = await services.databases.openDatabase(userId);
  const { deviceId } = session;
  const api = createApiClient(services, await services.tokenStore.loadToken());
  const syncContext = { api, database, documents: services.documents, userId, deviceId };

  return {
    ...testServices,
    ...syncContext,
    server,
    session,
    syncContext,
    read: database.read,
    write: database.write,
    recorder: createRouteRecorder(services),
    async sync() {
      await exchangeChanges(syncContext);
      await downloadRoutes(syncContext);
    },
  };
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

/** Two phones signed in to one account. */
export async function createPhonePair(
  server = createTestServer(),
  credentials = CREDENTIALS,
): Promise<[TestPhone, TestPhone]> {
  return [
    await createTestPhone(server, 'register', credentials),
    await createTestPhone(server, 'signIn', credentials),
  ];
}

export async function syncInTurn(...phones: TestPhone[]) {
  for (const phone of phones) await phone.sync();
}
