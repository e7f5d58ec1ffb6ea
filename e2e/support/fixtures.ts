import { randomUUID } from 'node:crypto';

import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  test as base,
} from '@playwright/test';

import { type ApiClient, type ApiSchemas, createApiClient, unwrapResponse } from '@/api/client';
import { PREFERENCES_ID } from '@/db/schema';

import type { History } from '../../dev/history/history';
import { pushHistory } from '../../dev/history/push-history';
import { TEST_PORTS } from '../../dev/ports';
import type { DeviceState } from '../../dev/stand-ins/simulated-device';
import { Phone } from './phone';

export const TODAY = '2027-01-14';

export const API_URL = `http://127.0.0.1:${TEST_PORTS.api}`;
const SAFE_AREA_INSETS = { top: 44, bottom: 20 };
/** Chromium logs every error status and aborted request, also those that the app handles. */
const EXPECTED_CONSOLE_ERROR =
  /^Failed to load resource: (the server responded with a status of 4\d\d|net::ERR_FAILED)/;

export type TestAccount = ApiSchemas['AuthResponse'] &
  ApiSchemas['LoginRequest'] & { api: ApiClient };

export interface PhoneOptions extends BrowserContextOptions {
  /** Opens the app signed in to this account. */
  account?: TestAccount;
  /** The phone's local time. Defaults to 06:02 on `TODAY`. */
  time?: string;
  device?: Partial<DeviceState>;
}

export type OpenPhone = (options?: PhoneOptions) => Promise<Phone>;

export function createCredentials() {
  return {
    email: `driver-${randomUUID().slice(0, 8)}@example.com`,
    password: 'correct horse battery',
  };
}

/** Registers an account in dollars and kilometres, with `history` already on the server. */
export async function createAccount(history: Partial<History> = {}): Promise<TestAccount> {
  const credentials = createCredentials();
  const auth = unwrapResponse(
    await createApiClient({ apiUrl: API_URL, fetch }).POST('/auth/register', { body: credentials }),
  );
  const api = createApiClient({ apiUrl: API_URL, fetch }, auth.token);
  const preferences = [
    { id: PREFERENCES_ID, currency: 'USD', distanceUnit: 'km' as const, dailyGoalCents: null },
  ];
  await pushHistory(api, { preferences, ...history });
  return { ...credentials, ...auth, api };
}

function getInitialStorage({
  account,
  device,
  time = `${TODAY}T06:02`,
}: PhoneOptions): Record<string, string> {
  const settings = {
    apiPort: TEST_PORTS.api,
    printerPort: TEST_PORTS.printer,
    vehicleMode: 'noSignal',
  };
  const clockOffsetMs = new Date(time).getTime() - Date.now();
  return {
    'preview-settings': JSON.stringify(settings),
    'preview-device': JSON.stringify({ locationAccess: 'granted', clockOffsetMs, ...device }),
    ...(account && {
      account: JSON.stringify({ user: account.user, isExpired: false }),
      token: account.token,
    }),
  };
}

/** Each phone is its own browser context. A test fails on any unexpected console error. */
export const test = base.extend<{ openPhone: OpenPhone; phone: Phone }>({
  openPhone: async ({ browser, baseURL }, provide) => {
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];

    await provide(async (options = {}) => {
      const localStorage = Object.entries(getInitialStorage(options)).map(([name, value]) => ({
        name,
        value,
      }));
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        storageState: { cookies: [], origins: [{ origin: baseURL ?? '', localStorage }] },
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED_CONSOLE_ERROR.test(message.text()))
          consoleErrors.push(message.text());
      });
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      await page.goto('/');

      const phone = new Phone(page, devTools);
      if (options.account && options.device?.isOnline !== false) await phone.waitUntilRestored();
      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleErrors).toEqual([]);
  },

  phone: async ({ openPhone }, provide) =>
    provide(await openPhone({ account: await createAccount() })),
});
