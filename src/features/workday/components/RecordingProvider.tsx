import { type ReactNode, useEffect, useMemo, useState } from 'react';

import { useDatabaseMutation, useDatabaseQuery } from '@/db/query-hooks';
import { useSession } from '@/features/auth/session-context';
import { createRequiredContext } from '@/lib/required-context';
import { useServices } from '@/services/services-context';
import { useForegroundTime } from '@/services/time-hooks';

import { type GpsSignal, SIGNAL_TIMEOUT_MS, useGpsSignal } from '../hooks/use-gps-signal';
import { type LocationAccessState, useLocationAccess } from '../hooks/use-location-access';
import { enableRoute, loadActiveWorkdays } from '../workday-repository';

interface Recording extends LocationAccessState {
  signal: GpsSignal;
}

const [RecordingContext, useRecording] = createRequiredContext<Recording>('useRecording');
export { useRecording };

/** Keeps location updates running exactly while this phone has an active workday and permission. */
export function RecordingProvider({ children }: { children: ReactNode }): ReactNode {
  const { location } = useServices();
  const { deviceId } = useSession();
  const foregroundTime = useForegroundTime();
  const [hasStartFailed, setHasStartFailed] = useState(false);
  const { mutate: enableWorkdayRoute } = useDatabaseMutation(enableRoute);

  // Only these two fields are selected, so that a new route point does not re-render the provider.
  const { data: workday } = useDatabaseQuery({
    key: ['own-active-workday'],
    tables: ['workday'],
    load: async (reader) => {
      const ownWorkday = (await loadActiveWorkdays(reader)).find(
        (item) => item.deviceId === deviceId,
      );
      return ownWorkday ? { id: ownWorkday.id, routeEnabled: ownWorkday.routeEnabled } : null;
    },
  });
  const { access, refreshAccess } = useLocationAccess(Boolean(workday));
  const canRecord = Boolean(workday) && access === 'granted';
  const recordedWorkdayId = canRecord && workday?.routeEnabled ? workday.id : null;
  const gpsSignal = useGpsSignal(recordedWorkdayId);
  const isSignalLost = gpsSignal === 'lost';

  useEffect(() => {
    // If stopping fails, the recorder stops the updates when the next fix arrives.
    if (workday === null) location.stopUpdates().catch(() => undefined);
    else if (canRecord && workday?.routeEnabled === false) enableWorkdayRoute(workday.id);
  }, [canRecord, enableWorkdayRoute, location, workday]);

  // Starting is idempotent. It is repeated on each foreground, because a killed app loses Android's
  // service, and for as long as no fix arrives.
  useEffect(() => {
    if (recordedWorkdayId === null) return;
    function startUpdates(): void {
      location.startUpdates().then(
        () => setHasStartFailed(false),
        () => setHasStartFailed(true),
      );
    }
    startUpdates();
    if (!isSignalLost) return;
    const timer = setInterval(startUpdates, SIGNAL_TIMEOUT_MS);
    return () => clearInterval(timer);
  }, [foregroundTime, isSignalLost, location, recordedWorkdayId]);

  const signal = hasStartFailed && gpsSignal === 'waiting' ? 'lost' : gpsSignal;
  const recording = useMemo(
    () => ({ access, refreshAccess, signal }),
    [access, refreshAccess, signal],
  );
  return <RecordingContext value={recording}>{children}</RecordingContext>;
}
