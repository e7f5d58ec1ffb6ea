import { useEffect, useState } from 'react';

import { useDatabase } from '@/db/database-context';
import { useRouteRecorder } from '@/features/route/recorder-context';
import { findLastPoint } from '@/features/route/route-repository';
import { MINUTE_MS, SECOND_MS } from '@/lib/dates';
import { useServices } from '@/services/services-context';
import { subscribeToForeground } from '@/services/time-hooks';

export const SIGNAL_TIMEOUT_MS = 2 * MINUTE_MS;

const CHECK_INTERVAL_MS = 5 * SECOND_MS;
const GOOD_ACCURACY_M = 20;

export type GpsSignal = 'waiting' | 'good' | 'weak' | 'lost';

/** Returns the signal of the recording of `workdayId`. Pass null while nothing is recorded. */
export function useGpsSignal(workdayId: string | null): GpsSignal {
  const { clock } = useServices();
  const database = useDatabase();
  const recorder = useRouteRecorder();
  const [signal, setSignal] = useState<GpsSignal>('waiting');

  useEffect(() => {
    if (workdayId === null) return;
    // Before this recording's first fix, silence counts from its last stored point, or from now.
    let silenceStartTime = clock.getTime();
    let isCancelled = false;

    function updateSignal(): void {
      const { lastFix } = recorder.getState();
      const currentFix = lastFix && lastFix.recordedAt >= silenceStartTime ? lastFix : null;
      const silenceMs = clock.getTime() - (currentFix?.recordedAt ?? silenceStartTime);
      if (silenceMs > SIGNAL_TIMEOUT_MS) setSignal('lost');
      else if (currentFix === null) setSignal('waiting');
      else setSignal((currentFix.accuracyM ?? 0) <= GOOD_ACCURACY_M ? 'good' : 'weak');
    }

    // A failed read only delays the warning, and the screens report the failure themselves.
    void database
      .read((reader) => findLastPoint(reader, workdayId))
      .catch(() => null)
      .then((lastPoint) => {
        silenceStartTime = lastPoint?.recordedAt ?? silenceStartTime;
        if (!isCancelled) updateSignal();
      });
    const timer = setInterval(updateSignal, CHECK_INTERVAL_MS);
    const unsubscribers = [recorder.subscribe(updateSignal), subscribeToForeground(updateSignal)];
    return () => {
      isCancelled = true;
      clearInterval(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      setSignal('waiting');
    };
  }, [clock, database, recorder, workdayId]);

  return signal;
}
