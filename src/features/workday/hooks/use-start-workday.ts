import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmDialog';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { useSingleFlight } from '@/components/ui/use-single-flight';
import { useDatabaseMutation } from '@/db/query-hooks';
import { useSession } from '@/features/auth/session-context';
import { useServices } from '@/services/services-context';

import { useRecording } from '../components/RecordingProvider';
import { startWorkday } from '../workday-repository';

/** Returns the Start button's handler. With permission granted, it asks nothing. */
export function useStartWorkday(): () => void {
  const { t } = useTranslation();
  const { createId, location } = useServices();
  const { deviceId } = useSession();
  const { refreshAccess } = useRecording();
  const confirm = useConfirm();
  const [runAction] = useSingleFlight();
  const { mutate } = useDatabaseMutation(startWorkday);

  const withoutRouteChoice = {
    value: 'withoutRoute',
    label: t('location.startWithoutRoute'),
    variant: 'secondary',
  } as const;

  /** Resolves with null if the driver does not start now. */
  async function chooseMode(): Promise<'withRoute' | 'withoutRoute' | null> {
    let access = await refreshAccess();
    if (access === 'undetermined') {
      const choice = await confirm({
        icon: 'navigate-outline',
        title: t('location.undetermined.title'),
        message: t('location.explanation'),
        choices: [{ value: 'request', label: t('location.continue') }, withoutRouteChoice],
      });
      if (choice !== 'request') return choice;
      await location.requestAccess();
      access = await refreshAccess();
    }
    if (access === 'granted') return 'withRoute';

    const choice = await confirm({
      icon: 'location-outline',
      title: t(`location.${access}.title`),
      message: `${t(`location.${access}.message`)} ${t('location.typeInstead')}`,
      choices: [{ value: 'settings', label: t('location.openSettings') }, withoutRouteChoice],
    });
    if (choice !== 'settings') return choice;
    await location.openSettings();
    return null;
  }

  return () =>
    void runAction(async () => {
      const mode = await chooseMode();
      if (mode === null) return;
      mutate(
        { id: createId(), deviceId, routeEnabled: mode === 'withRoute' },
        { onSuccess: playSuccessHaptic },
      );
    });
}
