import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/i18n/formatter-context';
import { useIsOnline } from '@/services/services-context';

import { useRestoredRecordCount } from '../hooks/use-restore-progress';
import { useSyncPhase } from '../hooks/use-sync-status';

/** Warns that totals are incomplete until a new phone has received the whole logbook. */
export function RestoreBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const recordCount = useRestoredRecordCount();
  const isOnline = useIsOnline();
  const isPaused = useSyncPhase() === 'failed' || !isOnline;
  if (recordCount === null) return null;
  return (
    <Banner
      tone={isPaused ? 'warning' : 'info'}
      icon="cloud-download-outline"
      title={isPaused ? t('sync.restorePaused') : t('sync.restoring')}
      message={
        isPaused
          ? t('sync.restorePausedHint')
          : t('sync.restoreProgress', { recordCount: formatNumber(recordCount) })
      }
    />
  );
}
