import { addEntry, getWorkday, listRecords, startDay } from '@test/actions';
import {
  createPhonePair,
  createTestPhone,
  createTestServices,
  CREDENTIALS,
} from '@test/test-phone';

import { createApiClient } from '@/api/client';
import { exchangeChanges } from '@/features/sync/sync-run';

import { restoreSession } from './session';

/** Syncs whoever is signed in on `phone` now, and returns their database. */
async function syncCurrentUser(phone) {
  const { services, session } = phone;
  const userId = session.getState().account.user.id;
  const database = await services.databases.openDatabase(userId);
  const api = createApiClient(services, await services.tokenStore.loadToken());
  await exchangeChanges({ ...phone.syncContext, api, database, userId });
  return database;
}

describe('start-up', () => {
  it('restores a signed-in driver offline', async () => {
    const phone = await createTestPhone();
    phone.device.updateState({ isOnline: false });
    expect((await restoreSession(phone.services)).getState().account).toMatchObject({
      user: { email: CREDENTIALS.email },
      isExpired: false,
    });
  });

  it('stays signed in while the keychain is locked', async () => {
    const { services } = await createTestPhone();
    services.tokenStore.loadToken = () => Promise.reject(new Error('locked'));
    expect((await restoreSession(services)).getState().account).not.toBeNull();
  });

  it('discards a token that survived a reinstall', async () => {
    const { services } = createTestServices();
    await services.tokenStore.saveToken('old');
    await restoreSession(services);
    expect(await services.tokenStore.loadToken()).toBeNull();
  });
});

it('saves default preferences at registration only', async () => {
  const [registeredPhone, signedInPhone] = await createPhonePair();
  expect(await listRecords(registeredPhone, 'preferences')).toMatchObject([{ currency: 'USD' }]);
  expect(await listRecords(signedInPhone, 'preferences')).toEqual([]);
});

it('keeps unsynced changes across sign-out', async () => {
  const phone = await createTestPhone();
  await addEntry(phone);

  await phone.session.signOut();
  await phone.session.signIn(CREDENTIALS);

  expect(await listRecords(await syncCurrentUser(phone), 'entry')).toHaveLength(1);
});

describe('after a 401', () => {
  async function expireWithUnsyncedWork() {
    const phone = await createTestPhone();
    for (const id of ['a', 'b', 'c']) await addEntry(phone, { id });
    await startDay(phone);
    await phone.services.location.startUpdates();
    await phone.session.handleUnauthorized(
      phone.userId,
      await phone.services.tokenStore.loadToken(),
      'invalid_token',
    );
    return phone;
  }

  it('syncs the waiting records and keeps the day active for the same user', async () => {
    const phone = await expireWithUnsyncedWork();

    await phone.session.signIn(CREDENTIALS);
    await syncCurrentUser(phone);

    const secondPhone = await createTestPhone(phone.server, 'signIn');
    await secondPhone.sync();
    expect(await listRecords(secondPhone, 'entry')).toHaveLength(3);
    expect((await getWorkday(phone)).state).toBe('active');
    expect(phone.device.getState().isUpdatingLocation).toBe(true);
  });

  it('gives another user none of the records and stops recording', async () => {
    const phone = await expireWithUnsyncedWork();

    await phone.session.register({ ...CREDENTIALS, email: 'other@example.com' });

    expect(await listRecords(await syncCurrentUser(phone), 'entry')).toEqual([]);
    expect(phone.device.getState().isUpdatingLocation).toBe(false);
  });

  it('ignores a late 401 for a replaced token', async () => {
    const phone = await createTestPhone();
    await phone.session.handleUnauthorized(phone.userId, 'replaced', 'invalid_token');
    expect(phone.session.getState().account.isExpired).toBe(false);
  });
});

describe('account deletion', () => {
  async function createUsedPhone() {
    const phone = await createTestPhone();
    await addEntry(phone);
    await phone.documents.savePdf(phone.userId, 'file-1', new Uint8Array(1));
    await phone.services.location.startUpdates();
    return phone;
  }

  async function expectWiped(phone) {
    expect(phone.driver.files.size).toBe(0);
    expect(await phone.documents.listPdfIds(phone.userId)).toEqual([]);
    expect([...phone.storedValues.keys()]).toEqual(['device-id']);
    expect(phone.device.getState().isUpdatingLocation).toBe(false);
  }

  it('wipes the database, files and settings, and stops recording', async () => {
    const phone = await createUsedPhone();
    await phone.session.deleteAccount();
    await expectWiped(phone);
  });

  it('wipes nothing if the request fails', async () => {
    const phone = await createUsedPhone();
    phone.device.updateState({ isOnline: false });

    await expect(phone.session.deleteAccount()).rejects.toThrow();

    expect(await listRecords(phone, 'entry')).toHaveLength(1);
  });

  it('wipes on a retry after the reply was lost', async () => {
    const phone = await createUsedPhone();
    await phone.api.DELETE('/account');
    await phone.session.deleteAccount();
    await expectWiped(phone);
  });

  it('resumes an interrupted wipe at start-up', async () => {
    const phone = await createUsedPhone();
    jest
      .spyOn(phone.services.databases, 'deleteDatabase')
      .mockRejectedValueOnce(new Error('killed'));
    await expect(phone.session.deleteAccount()).rejects.toThrow('killed');

    await restoreSession(phone.services);

    await expectWiped(phone);
  });
});
