import { addEntry, deliverFixes, listRecords, startDay } from '@test/actions';
import { createDriveFixes } from '@test/fixtures';
import { createTestPhone, createTestServer, CREDENTIALS } from '@test/test-phone';

import { SyncEngine } from './sync-engine';

let stopEngine: () => void;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }));
afterEach(() => {
  stopEngine();
  jest.useRealTimers();
});

/** Advances the timers, and lets the requests that they start finish. */
async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
  for (let turn = 0; turn < 30; turn += 1) await new Promise(setImmediate);
}

async function startEngine(server = createTestServer()) {
  const phone = await createTestPhone(server);
  const engine = new SyncEngine(phone.services, phone.session, phone.database, phone.userId);
  stopEngine = engine.start();
  await advanceTime();
  phone.fetch.mockClear();
  const countPushes = () =>
    phone.fetch.mock.calls.filter(([request]) => request.url.endsWith('/push')).length;
  return { phone, engine, countPushes };
}

it('pushes several changes together a second after the first', async () => {
  const { phone, countPushes } = await startEngine();
  await addEntry(phone, { id: 'a' });
  await addEntry(phone, { id: 'b' });

  await advanceTime(1000);

  expect(countPushes()).toBe(1);
});

it('waits a minute before pushing route points', async () => {
  const { phone, countPushes } = await startEngine();
  await startDay(phone);
  await advanceTime(1000);
  await deliverFixes(phone, createDriveFixes(1));

  await advanceTime(59_000);
  expect(countPushes()).toBe(1);
  await advanceTime(1000);
  expect(countPushes()).toBe(3);
});

it('syncs on reconnection and not while offline', async () => {
  const { phone, countPushes } = await startEngine();
  phone.device.updateState({ isOnline: false });
  await addEntry(phone);
  await advanceTime(600_000);
  expect(countPushes()).toBe(0);

  phone.device.updateState({ isOnline: true });
  await advanceTime();

  expect(countPushes()).toBe(1);
});

it('doubles the delay after each failure', async () => {
  const { phone, engine } = await startEngine();
  phone.fetch.mockRejectedValue(new Error('timeout'));
  engine.requestSync();
  await advanceTime();

  const requestCounts = [];
  for (let step = 0; step < 7; step += 1) {
    await advanceTime(2000);
    requestCounts.push(phone.fetch.mock.calls.length);
  }

  expect(requestCounts).toEqual([2, 2, 3, 3, 3, 3, 4]);
});

it('runs one sync at a time', async () => {
  const { phone, engine } = await startEngine();
  phone.fetch.mockReturnValue(new Promise(() => undefined));

  engine.requestSync();
  engine.requestSync();
  await advanceTime();

  expect(phone.fetch).toHaveBeenCalledTimes(1);
});

it('expires the session on a 401', async () => {
  const { phone, engine } = await startEngine();
  await phone.api.POST('/auth/logout');

  engine.requestSync();
  await advanceTime();

  expect(phone.session.getState().account).toMatchObject({ isExpired: true });
});

it('wipes the phone when the account was deleted elsewhere', async () => {
  const { phone, engine } = await startEngine();
  await (await createTestPhone(phone.server, 'signIn')).session.deleteAccount();

  engine.requestSync();
  await advanceTime();

  expect(phone.driver.files.size).toBe(0);
});

it('never pushes one user’s records with the next user’s token', async () => {
  const { phone, countPushes } = await startEngine();
  await addEntry(phone);
  await phone.session.register({ ...CREDENTIALS, email: 'other@example.com' });

  await advanceTime(1000);

  expect(countPushes()).toBe(0);
});

it('uploads everything again to a server that lost its records', async () => {
  const { phone, engine } = await startEngine();
  await addEntry(phone);
  await advanceTime(1000);
  const restoredPhone = await createTestPhone(createTestServer());
  await phone.services.tokenStore.saveToken(await restoredPhone.services.tokenStore.loadToken());
  phone.fetch.mockImplementation(restoredPhone.server.fetch);

  await engine.uploadEverything();
  await advanceTime();

  await restoredPhone.sync();
  expect(await listRecords(restoredPhone, 'entry')).toMatchObject([{ id: 'entry-1' }]);
});
