import type { Services } from '@/services/services';
import { defineStoredValue } from '@/services/stored-value';
import { storedAppearance } from '@/theme/theme-context';

import { storedAccount } from './stored-account';

const storedWipeUserIds = defineStoredValue<string[]>('pending-wipes');

/** Records that the user's local data must be deleted, so that an interrupted wipe resumes. */
export async function scheduleWipe({ storage }: Services, userId: string): Promise<void> {
  const userIds = (await storedWipeUserIds.load(storage)) ?? [];
  await storedWipeUserIds.save(storage, [...userIds, userId]);
}

/** Deletes the local data of every scheduled user. Each step can be repeated. */
export async function runScheduledWipes(services: Services): Promise<void> {
  const { storage } = services;
  const userIds = await storedWipeUserIds.load(storage);
  if (userIds === null) return;

  for (const userId of userIds) {
    const account = await storedAccount.load(storage);
    if (account?.user.id === userId) {
      await services.location.stopUpdates();
      await services.tokenStore.deleteToken();
      await storedAppearance.remove(storage);
      await storedAccount.remove(storage);
    }
    await services.databases.deleteDatabase(userId);
    await services.documents.deleteUserDocuments(userId);
  }
  await storedWipeUserIds.remove(storage);
}
