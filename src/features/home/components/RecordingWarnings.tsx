import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { Workday } from '@/db/schema';
import { useRouteRecorder } from '@/features/route/recorder-context';
import { useRecording } from '@/features/workday/components/RecordingProvider';
import { useServices } from '@/services/services-context';

import { useRecordingMode } from '../hooks/use-recording-mode';

/** Shows the most serious reason why the route is not being stored, if there is one. */
export function RecordingWarnings({ workday }: { workday: Workday }): ReactNode {
  const { t } = useTranslation();
  const { location } = useServices();
  const { access, refreshAccess, signal } = useRecording();
  const mode = useRecordingMode(workday);
  const recorder = useRouteRecorder();
  const hasWriteFailure = useSyncExternalStore(
    recorder.subscribe,
    () => recorder.getState().hasWriteFailure,
  );

  if (mode === 'elsewhere') return null;
  if (hasWriteFailure) {
    return (
      <Banner
        tone="error"
        title={t('location.writeFailed.title')}
        message={t('location.writeFailed.message')}
      />
    );
  }
  if (access !== null && access !== 'granted') {
    const action =
      access === 'undetermined'
        ? {
            label: t('location.allow'),
            onPress: () => void location.requestAccess().then(refreshAccess),
          }
        : { label: t('location.openSettings'), onPress: () => void location.openSettings() };
    return (
      <Banner
        tone="warning"
        title={t(`location.${access}.title`)}
        message={t(`location.${access}.message`)}
        actions={[action]}
      />
    );
  }
  if (signal !== 'lost') return null;
  return (
    <Banner
      tone="warning"
      title={t('location.signalLost.title')}
      message={t('location.signalLost.message')}
    />
  );
}
