import type { ReactNode } from 'react';

import { FitText } from '@/components/ui/FitText';
import { formatStopwatch } from '@/i18n/formatter';
import { SECOND_MS } from '@/lib/dates';
import { useCurrentTime } from '@/services/time-hooks';

/** Owns the one-second tick, so that nothing else on Home re-renders with it. */
export function ElapsedTime({ startedAt }: { startedAt: number }): ReactNode {
  const currentTime = useCurrentTime(SECOND_MS);
  return (
    <FitText variant="display" role="timer" isTabular>
      {formatStopwatch(Math.max(0, currentTime - startedAt))}
    </FitText>
  );
}
