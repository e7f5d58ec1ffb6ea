import {
  ApiError,
  type ApiSchemas,
  createApiClient,
  unwrapResponse,
  withTimeout,
} from '@/api/client';
import { updatePreferences } from '@/features/preferences/preferences-repository';
import { createStore, type ReadonlyStore } from '@/lib/store';
import type { Services } from '@/services/services';

import { runScheduledWipes, scheduleWipe } from './account-wipe';
import {
  type Account,
  getOrCreateDeviceId,
  isRegisteredOnThisPhone,
  storedAccount,
} from './stored-account';

export type Credentials = ApiSchemas['LoginRequest'];

export interface SessionState {
  account: Account | null;
  wasAccountDeleted: boolean;
}

export interface Session extends ReadonlyStore<SessionState> {
  deviceId: string;
  register(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /** Keeps the user's database, with any unsynced changes, for their next sign-in. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, then its local data. If the request fails, nothing is wiped. */
  deleteAccount(): Promise<void>;
  /** Handles a 401 that was received for `token`, or a missing token, of the user `userId`. */
  handleUnauthorized(userId: string, token: string | null, errorCode: string | null): Promise<void>;
}

/** Restores the session from the phone's storage, without the network. */
export async function restoreSession(services: Services): Promise<Session> {
  const { storage, tokenStore } = services;
  await runScheduledWipes(services);
  const deviceId = await getOrCreateDeviceId(services);
  const initialAccount = await storedAccount.load(storage);
  // The iOS keychain survives a reinstall.
  if (initialAccount === null) await tokenStore.deleteToken();

  const store = createStore<SessionState>({ account: initialAccount, wasAccountDeleted: false });
  const getCurrentUserId = (): string | undefined => store.getState().account?.user.id;

  async function saveAccount(account: Account): Promise<void> {
    await storedAccount.save(storage, account);
    store.updateState({ account, wasAccountDeleted: false });
  }

  async function beginSession({ token, user }: ApiSchemas['AuthResponse']): Promise<void> {
    if (user.id !== getCurrentUserId()) await services.location.stopUpdates();
    await tokenStore.saveToken(token);
    await saveAccount({ user, isExpired: false });
  }

  async function wipeAccount(userId: string): Promise<void> {
    await scheduleWipe(services, userId);
    try {
      await runScheduledWipes(services);
    } finally {
      if (userId === getCurrentUserId())
        store.updateState({ account: null, wasAccountDeleted: true });
    }
  }

  const handleUnauthorized: Session['handleUnauthorized'] = async (userId, token, errorCode) => {
    if (errorCode === 'account_deleted') return wipeAccount(userId);
    const { account } = store.getState();
    // A late reply for a replaced token must not end the newer session.
    if (account?.user.id !== userId || token !== (await tokenStore.loadToken())) return;
    await saveAccount({ ...account, isExpired: true });
    await tokenStore.deleteToken();
  };

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    deviceId,
    handleUnauthorized,

    async register(body) {
      const api = createApiClient(services);
      const result = unwrapResponse(await api.POST('/auth/register', { body, ...withTimeout() }));
      const database = await services.databases.openDatabase(result.user.id);
      await database.write(async (transaction) => {
        await updatePreferences(transaction, services.locale, {});
        await isRegisteredOnThisPhone.save(transaction, true);
      });
      await beginSession(result);
    },

    async signIn(body) {
      const api = createApiClient(services);
      await beginSession(unwrapResponse(await api.POST('/auth/login', { body, ...withTimeout() })));
    },

    async signOut() {
      const token = await tokenStore.loadToken();
      await storedAccount.remove(storage);
      await tokenStore.deleteToken();
      store.updateState({ account: null });
      // Signing out works offline. The token is gone from the phone whether or not it is revoked.
      createApiClient(services, token)
        .POST('/auth/logout', withTimeout())
        .catch(() => undefined);
    },

    async deleteAccount() {
      const userId = getCurrentUserId();
      if (userId === undefined) throw new Error('deleteAccount requires a signed-in user');
      const token = await tokenStore.loadToken();
      try {
        unwrapResponse(await createApiClient(services, token).DELETE('/account', withTimeout()));
      } catch (error) {
        if (!(error instanceof ApiError && error.status === 401)) throw error;
        return handleUnauthorized(userId, token, error.code);
      }
      await wipeAccount(userId);
    },
  };
}
