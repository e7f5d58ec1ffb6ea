import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmDialog';
import { useDatabase } from '@/db/database-context';
import { useSession } from '@/features/auth/session-context';
import { countOutbox } from '@/features/sync/outbox';
import { loadActiveWorkdays } from '@/features/workday/workday-repository';

/** Returns the Sign out handler. It refuses during a workday, and warns of unsynced changes. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const session = useSession();
  const confirm = useConfirm();

  async function confirmSignOut(): Promise<void> {
    const activeWorkdays = await database.read(loadActiveWorkdays);
    if (activeWorkdays.some((workday) => workday.deviceId === session.deviceId)) {
      const opensHome = await confirm({
        title: t('settings.finishFirstTitle'),
        message: t('settings.finishFirstMessage'),
        choices: [{ value: true, label: t('settings.goToHome') }],
      });
      if (opensHome) navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
      return;
    }

    const { recordCount, pointCount, rejectedCount } = await database.read(countOutbox);
    const changeCount = recordCount + rejectedCount + Math.min(pointCount, 1);
    const isConfirmed = await confirm({
      title: t('settings.signOutTitle'),
      message:
        changeCount > 0
          ? t('settings.signOutUnsynced', { count: changeCount })
          : t('settings.signOutMessage'),
      choices: [{ value: true, label: t('settings.signOut') }],
    });
    if (isConfirmed) await session.signOut();
  }

  const { mutate } = useMutation({ mutationFn: confirmSignOut });
  return () => mutate();
}
