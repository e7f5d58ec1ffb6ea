import type { ApiSchemas } from '@/api/client';
import { defineLocalValue } from '@/db/local-values';
import type { Services } from '@/services/services';
import { defineStoredValue } from '@/services/stored-value';

export type User = ApiSchemas['UserResponse'];

export interface Account {
  user: User;
  /** The server refused the token. Data and recording stay until a driver signs in. */
  isExpired: boolean;
}

export const storedAccount = defineStoredValue<Account>('account');
export const storedDeviceId = defineStoredValue<string>('device-id');

/** The account's database began empty on this phone, so there is nothing to restore. */
export const isRegisteredOnThisPhone = defineLocalValue<true>('is-registered-on-this-phone');

export async function getOrCreateDeviceId({ storage, createId }: Services): Promise<string> {
  const existingId = await storedDeviceId.load(storage);
  if (existingId !== null) return existingId;
  const deviceId = createId();
  await storedDeviceId.save(storage, deviceId);
  return deviceId;
}
