import { ApiError, createApiClient } from '@/api/client';
import type { Database } from '@/db/database';
import type { Session } from '@/features/auth/session';
import { MINUTE_MS, SECOND_MS } from '@/lib/dates';
import { createStore } from '@/lib/store';
import type { Services } from '@/services/services';

import { clearUploadRefusals, clearUploadResults, downloadPdf } from './file-sync';
import { clearRejections, markEverythingDirty } from './outbox';
import type { SyncContext } from './sync-context';
import { downloadRoutes, exchangeChanges } from './sync-run';

const CHANGE_DELAY_MS = SECOND_MS;
const ROUTE_POINT_DELAY_MS = MINUTE_MS;
const IDLE_INTERVAL_MS = 5 * MINUTE_MS;
const INITIAL_RETRY_DELAY_MS = 2 * SECOND_MS;

export type SyncPhase = 'idle' | 'syncing' | 'failed';

/** Decides when one user's sync runs. Runs never overlap, and nothing waits for one. */
export class SyncEngine {
  readonly status = createStore<{ phase: SyncPhase }>({ phase: 'idle' });

  private isStarted = false;
  private isRunning = false;
  private isRerunRequested = false;
  private failureCount = 0;
  private priorityWorkdayIds: string[] = [];
  private scheduledRun: { timer: ReturnType<typeof setTimeout>; dueTime: number } | null = null;

  constructor(
    private readonly services: Services,
    private readonly session: Session,
    private readonly database: Database,
    private readonly userId: string,
  ) {}

  /** Syncs now, then after each change and reconnection. Returns the function that stops it. */
  start(): () => void {
    const unsubscribeFromDatabase = this.database.subscribe(({ dirtyTables }) => {
      // While the server is failing, changes wait for the back-off.
      if (dirtyTables.size === 0 || this.status.getState().phase === 'failed') return;
      this.scheduleRun(dirtyTables.has('route_point') ? ROUTE_POINT_DELAY_MS : CHANGE_DELAY_MS);
    });
    const unsubscribeFromConnectivity = this.services.connectivity.subscribe(() =>
      this.requestSync(),
    );
    this.isStarted = true;
    this.requestSync();

    return () => {
      this.isStarted = false;
      this.cancelScheduledRun();
      unsubscribeFromDatabase();
      unsubscribeFromConnectivity();
    };
  }

  requestSync(): void {
    this.isRerunRequested = true;
    if (!this.isRunning) void this.runUntilSettled();
  }

  /** Syncs now, including the records and files that the server refused. */
  async retryAll(): Promise<void> {
    await this.database.write(async (transaction) => {
      await clearRejections(transaction);
      await clearUploadRefusals(transaction);
    });
    this.requestSync();
  }

  /** Pushes all local data again, to refill a server that was restored from a backup. */
  async uploadEverything(): Promise<void> {
    await this.database.write(async (transaction) => {
      await markEverythingDirty(transaction);
      await clearUploadResults(transaction);
    });
    await this.retryAll();
  }

  /** Downloads these workdays' routes before any other. */
  prioritizeRoutes(workdayIds: string[]): void {
    this.priorityWorkdayIds = workdayIds;
    this.requestSync();
  }

  downloadPdf(fileId: string): Promise<Uint8Array<ArrayBuffer>> {
    return this.runAuthenticated((context) => downloadPdf(context, fileId));
  }

  private async runUntilSettled(): Promise<void> {
    this.isRunning = true;
    while (
      this.isStarted &&
      this.isRerunRequested &&
      this.services.connectivity.getState().isOnline
    ) {
      this.isRerunRequested = false;
      await this.runOnce();
    }
    this.isRunning = false;
  }

  private async runOnce(): Promise<void> {
    this.cancelScheduledRun();
    this.status.updateState({ phase: 'syncing' });
    try {
      await this.runAuthenticated(async (context) => {
        await exchangeChanges(context);
        this.status.updateState({ phase: 'idle' });
        const shouldYield = (): boolean => this.isRerunRequested || !this.isStarted;
        await downloadRoutes(context, this.priorityWorkdayIds, shouldYield);
      });
      this.failureCount = 0;
      this.scheduleRun(IDLE_INTERVAL_MS);
    } catch {
      // Every change stays dirty. Settings shows the failure.
      this.status.updateState({ phase: 'failed' });
      this.scheduleRun(Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount, IDLE_INTERVAL_MS));
      this.failureCount += 1;
    }
  }

  private async runAuthenticated<Result>(
    operation: (context: SyncContext) => Promise<Result>,
  ): Promise<Result> {
    const { services, session, database, userId } = this;
    const token = await services.tokenStore.loadToken();
    // Another user's token must never be used with this database.
    if (session.getState().account?.user.id !== userId)
      throw new Error(`User ${userId} signed out`);
    try {
      const api = createApiClient(services, token);
      const { documents } = services;
      return await operation({ api, database, documents, userId, deviceId: session.deviceId });
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) {
        await session.handleUnauthorized(userId, token, error.code);
      }
      throw error;
    }
  }

  /** Schedules a run after `delayMs`, unless one is due sooner. */
  private scheduleRun(delayMs: number): void {
    const dueTime = this.services.clock.getTime() + delayMs;
    if (!this.isStarted || (this.scheduledRun && this.scheduledRun.dueTime <= dueTime)) return;
    this.cancelScheduledRun();
    const timer = setTimeout(() => {
      this.scheduledRun = null;
      this.requestSync();
    }, delayMs);
    this.scheduledRun = { timer, dueTime };
  }

  private cancelScheduledRun(): void {
    clearTimeout(this.scheduledRun?.timer);
    this.scheduledRun = null;
  }
}
