import { storedAccount, storedDeviceId } from '@/features/auth/stored-account';
import { createSerialQueue } from '@/lib/serial-queue';
import { createStore, type ReadonlyStore } from '@/lib/store';
import type { LocationFix } from '@/services/location';
import type { Services } from '@/services/services';

import { isUsableFix, selectFixesToStore } from './fix-filter';
import { recordFixes } from './route-repository';

interface RecorderState {
  /** The latest fix that was accurate enough to store. */
  lastFix: LocationFix | null;
  hasWriteFailure: boolean;
}

/** Receives the location task's fixes. It needs no React tree, and never uses the network. */
export interface RouteRecorder extends ReadonlyStore<RecorderState> {
  handleFixes(fixes: LocationFix[]): Promise<void>;
}

export function createRouteRecorder(
  services: Pick<Services, 'databases' | 'location' | 'storage'>,
): RouteRecorder {
  const store = createStore<RecorderState>({ lastFix: null, hasWriteFailure: false });
  // Task invocations overlap.
  const enqueue = createSerialQueue();
  let unsavedFixes: LocationFix[] = [];

  /** Returns whether a workday is still being recorded. */
  async function saveFixes(fixes: LocationFix[]): Promise<boolean> {
    const account = await storedAccount.load(services.storage);
    const deviceId = await storedDeviceId.load(services.storage);
    if (account === null || deviceId === null) return false;
    const database = await services.databases.openDatabase(account.user.id);
    return database.write((transaction) => recordFixes(transaction, deviceId, fixes));
  }

  async function processBatch(fixes: LocationFix[]): Promise<void> {
    store.updateState({ lastFix: fixes.filter(isUsableFix).at(-1) ?? store.getState().lastFix });
    const batch = [...unsavedFixes, ...fixes];
    let isRecording: boolean;
    try {
      isRecording = await saveFixes(batch);
    } catch {
      // Home shows the failure. The fixes stay in memory and are retried with the next batch.
      unsavedFixes = selectFixesToStore(batch, null);
      store.updateState({ hasWriteFailure: true });
      return;
    }
    unsavedFixes = [];
    store.updateState({ hasWriteFailure: false });
    if (!isRecording) await services.location.stopUpdates();
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    handleFixes: (fixes) => enqueue(() => processBatch(fixes)),
  };
}
