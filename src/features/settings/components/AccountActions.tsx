import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { useConfirm } from '@/components/ui/ConfirmDialog';
import { MenuRow } from '@/components/ui/ListRow';
import { useSingleFlight } from '@/components/ui/use-single-flight';
import { useSession } from '@/features/auth/session-context';

import { useSignOut } from '../hooks/use-sign-out';

export function AccountActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const confirm = useConfirm();
  const signOut = useSignOut();
  const [runAction, isDeleting] = useSingleFlight();

  async function deleteAccount(): Promise<void> {
    try {
      await runAction(session.deleteAccount);
    } catch {
      // After a failure of the local wipe the account is gone, and the wipe resumes at start-up.
      if (session.getState().account === null) return;
      await confirmDeletion('deleteFailed', t('common.retry'));
    }
  }

  async function confirmDeletion(
    dialog: 'deleteConfirm' | 'deleteFailed',
    label: string,
  ): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`settings.${dialog}.title`),
      message: t(`settings.${dialog}.message`),
      choices: [{ value: true, label, variant: 'destructive' }],
    });
    if (isConfirmed) await deleteAccount();
  }

  return (
    <ListCard>
      <MenuRow
        icon="share-outline"
        label={t('exporting.title')}
        onPress={() => navigation.navigate('Export', {})}
      />
      <MenuRow icon="log-out-outline" label={t('settings.signOut')} onPress={signOut} />
      <MenuRow
        icon={isDeleting ? 'hourglass-outline' : 'trash-outline'}
        color="expense"
        label={isDeleting ? t('settings.deleting') : t('settings.deleteAccount')}
        onPress={() => void confirmDeletion('deleteConfirm', t('settings.deleteEverything'))}
      />
    </ListCard>
  );
}
