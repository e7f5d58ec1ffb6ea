/** The behaviour that the app relies on, checked against the real server and its stand-in alike. */
import { expect, test } from '@playwright/test';

import { type ApiClient, createApiClient, unwrapResponse } from '@/api/client';
import { convertRowToWireRecord, type WireRecord } from '@/features/sync/wire-records';
import { createWorkday } from '@/features/workday/workday-repository';

import { createMemoryServer } from '../dev/stand-ins/memory-server';
import { API_URL, createCredentials } from './support/fixtures';

const memoryServer = createMemoryServer();
const SERVERS = {
  'real server': { apiUrl: API_URL, fetch },
  'in-memory server': {
    apiUrl: API_URL,
    fetch: async (request: Request) => memoryServer.fetch(request),
  },
};

const TIME = Date.parse('2027-01-14T09:30Z');
const ENTRY = {
  date: '2027-01-14',
  kind: 'expense',
  amountCents: 100,
  category: 'fuel',
  paymentMethod: 'card',
  memo: null,
  cargoTripId: null,
};
const POINT = {
  workdayId: 'day',
  recordedAt: TIME,
  lat: 37.5,
  lng: 127,
  accuracyM: 5,
  speedMps: null,
};
const FILE = {
  fileName: 'a.pdf',
  startDate: '2027-01-14',
  endDate: '2027-01-14',
  sizeBytes: 8,
  createdAt: TIME,
};

const createEntry = (id: string, amountCents = 100, updatedAt = TIME) =>
  convertRowToWireRecord('entry', id, updatedAt, { ...ENTRY, amountCents });
const workday = convertRowToWireRecord(
  'workday',
  'day',
  TIME,
  createWorkday('day', 'device', TIME),
);
const point = convertRowToWireRecord('route_point', `day:${TIME}`, TIME, POINT);

const pushRecords = async (api: ApiClient, ...records: WireRecord[]) =>
  unwrapResponse(await api.POST('/sync/push', { body: { records } }));
const pullPage = async (api: ApiClient, query = {}) =>
  unwrapResponse(await api.GET('/sync/pull', { params: { query } }));
const pullRecords = async (api: ApiClient, query = {}) => (await pullPage(api, query)).records;

for (const [serverName, server] of Object.entries(SERVERS)) {
  test.describe(serverName, () => {
    async function registerUser(): Promise<ApiClient> {
      const result = await createApiClient(server).POST('/auth/register', {
        body: createCredentials(),
      });
      return createApiClient(server, unwrapResponse(result).token);
    }

    test('refuses unknown credentials', async () => {
      expect(
        (await createApiClient(server).POST('/auth/login', { body: createCredentials() })).error
          ?.code,
      ).toBe('invalid_credentials');
    });

    test('refuses a revoked token', async () => {
      const api = await registerUser();
      await api.POST('/auth/logout');
      expect((await api.GET('/sync/pull')).error?.code).toBe('invalid_token');
    });

    test('tells a deleted account’s token apart', async () => {
      const api = await registerUser();
      await api.DELETE('/account');
      expect((await api.GET('/sync/pull')).error?.code).toBe('account_deleted');
    });

    test('hides records from other users', async () => {
      await pushRecords(await registerUser(), createEntry('a'));
      expect(await pullRecords(await registerUser())).toEqual([]);
    });

    test('keeps the stored record on a tie or an older push', async () => {
      const api = await registerUser();
      await pushRecords(api, createEntry('a'));
      await pushRecords(api, createEntry('a', 200), createEntry('a', 300, TIME - 1));
      expect(await pullRecords(api)).toEqual([createEntry('a')]);
    });

    test('rejects an invalid record alone', async () => {
      const api = await registerUser();
      const { rejectedRecords } = await pushRecords(api, createEntry('a', 0), createEntry('b'));
      expect(rejectedRecords).toEqual([
        { table: 'entry', recordId: 'a', reason: 'data.amountCents: greater_than_equal' },
      ]);
      expect(await pullRecords(api)).toEqual([createEntry('b')]);
    });

    test('pages by cursor', async () => {
      const api = await registerUser();
      await pushRecords(api, createEntry('a'));
      await pushRecords(api, createEntry('b'));
      const { nextCursor, hasMore } = await pullPage(api, { limit: 1 });
      expect(hasMore).toBe(true);
      expect(await pullPage(api, { since: nextCursor })).toMatchObject({
        records: [createEntry('b')],
        hasMore: false,
      });
    });

    test('returns points only for their workday', async () => {
      const api = await registerUser();
      await pushRecords(api, workday, point);
      expect([await pullRecords(api), await pullRecords(api, { workdayId: 'day' })]).toEqual([
        [workday],
        [point],
      ]);
    });

    test('deletes points with their workday and keeps its tombstone', async () => {
      const api = await registerUser();
      const tombstone = convertRowToWireRecord('workday', 'day', TIME + 1, null);
      await pushRecords(api, workday, point);
      await pushRecords(api, tombstone);
      expect([await pullRecords(api), await pullRecords(api, { workdayId: 'day' })]).toEqual([
        [tombstone],
        [],
      ]);
    });

    test('stores the PDF of an export record', async () => {
      const api = await registerUser();
      const params = { path: { fileId: 'file' } };
      await pushRecords(api, convertRowToWireRecord('export_file', 'file', TIME, FILE));
      await api.PUT('/files/{fileId}', {
        params,
        body: '%PDF-1.4',
        bodySerializer: String,
        headers: { 'Content-Type': 'application/pdf' },
      });
      expect((await api.GET('/files/{fileId}', { params, parseAs: 'text' })).data).toBe('%PDF-1.4');
    });
  });
}
