import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button, TextButton } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useSyncStatus } from '@/features/sync/hooks/use-sync-status';
import { useSyncEngine } from '@/features/sync/SyncProvider';
import { joinDetails } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/formatter-context';
import { useToday } from '@/services/time-hooks';

/** The sync status. It opens a sheet with the manual sync actions. */
export function SyncRow(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const today = useToday();
  const syncEngine = useSyncEngine();
  const status = useSyncStatus();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate: runSync } = useMutation({
    mutationFn: (action: 'retryAll' | 'uploadEverything') => syncEngine[action](),
    onMutate: () => setIsSheetOpen(false),
  });
  if (!status) return null;

  const { lastSyncedAt, pendingRouteCount } = status;
  const details = joinDetails(
    status.obstacle,
    lastSyncedAt !== null && t('sync.lastSynced', { time: formatTime(lastSyncedAt, today) }),
    pendingRouteCount > 0 && t('sync.pendingRoutes', { count: pendingRouteCount }),
  );
  return (
    <>
      <ListRow
        icon={status.icon}
        iconColor={status.color}
        title={status.headline}
        subtitle={details}
        action={
          status.canRetry && (
            <TextButton label={t('common.retry')} onPress={() => runSync('retryAll')} />
          )
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet
          title={status.headline}
          subtitle={details}
          onClose={() => setIsSheetOpen(false)}
        >
          <Button label={t('sync.syncNow')} icon="sync" onPress={() => runSync('retryAll')} />
          <Button
            label={t('sync.uploadEverything')}
            variant="secondary"
            onPress={() => runSync('uploadEverything')}
          />
          <AppText variant="caption" color="muted">
            {t('sync.uploadEverythingHint')}
          </AppText>
        </BottomSheet>
      )}
    </>
  );
}
