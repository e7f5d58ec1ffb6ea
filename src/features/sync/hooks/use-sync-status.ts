import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import type { Reader } from '@/db/database';
import { useScreenQuery } from '@/db/query-hooks';
import { useIsOnline } from '@/services/services-context';
import type { ColorName } from '@/theme/colors';

import { countOutbox } from '../outbox';
import { countPendingRoutes } from '../route-download';
import type { SyncPhase } from '../sync-engine';
import { lastSyncTime } from '../sync-run';
import { useSyncEngine } from '../SyncProvider';

export interface SyncStatus {
  headline: string;
  icon: IconName;
  color: ColorName;
  /** Why the changes are not moving, if there is a reason. */
  obstacle: string | null;
  canRetry: boolean;
  lastSyncedAt: number | null;
  pendingRouteCount: number;
}

export function useSyncPhase(): SyncPhase {
  const { status } = useSyncEngine();
  return useSyncExternalStore(status.subscribe, () => status.getState().phase);
}

/** Returns null until the counts have loaded. */
export function useSyncStatus(): SyncStatus | null {
  const { t } = useTranslation();
  const phase = useSyncPhase();
  const isOnline = useIsOnline();
  const { data } = useScreenQuery({
    key: ['sync-status'],
    tables: ['sync_state', 'pending_route', 'local_value'],
    load: async (reader: Reader) => ({
      ...(await countOutbox(reader)),
      lastSyncedAt: await lastSyncTime.load(reader),
      pendingRouteCount: await countPendingRoutes(reader),
    }),
  });
  if (!data) return null;

  const { recordCount, pointCount, rejectedCount, lastSyncedAt, pendingRouteCount } = data;
  const serverObstacle = phase === 'failed' ? t('sync.unreachable') : null;
  const obstacle = isOnline ? serverObstacle : t('sync.offline');
  const canRetry = obstacle !== null || rejectedCount > 0;
  const details = { obstacle, canRetry, lastSyncedAt, pendingRouteCount };

  if (rejectedCount > 0) {
    const headline = t('sync.rejected', { count: rejectedCount });
    return { ...details, headline, icon: 'alert-circle-outline', color: 'expense' };
  }
  if (recordCount + pointCount === 0 && lastSyncedAt !== null) {
    return { ...details, headline: t('sync.synced'), icon: 'cloud-done-outline', color: 'income' };
  }
  const otherHeadline = pointCount > 0 ? t('sync.routeWaiting') : t('sync.notSyncedYet');
  const headline = recordCount > 0 ? t('sync.waiting', { count: recordCount }) : otherHeadline;
  return obstacle === null
    ? { ...details, headline, icon: 'cloud-upload-outline', color: 'accent' }
    : { ...details, headline, icon: 'cloud-offline-outline', color: 'warning' };
}
