import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { SECOND_MS } from '@/lib/dates';
import type { LocationAccess } from '@/services/location';
import { useServices } from '@/services/services-context';
import { subscribeToForeground } from '@/services/time-hooks';

/** Android's quick settings switch location off without sending the app to the background. */
const POLL_INTERVAL_MS = 10 * SECOND_MS;

export interface LocationAccessState {
  /** Null until the first check has finished. */
  access: LocationAccess | null;
  refreshAccess: () => Promise<LocationAccess>;
}

export function useLocationAccess(isPolling: boolean): LocationAccessState {
  const { location } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['location-access'],
    queryFn: location.getAccess,
    refetchInterval: isPolling && POLL_INTERVAL_MS,
  });
  const refreshAccess = useCallback(async () => (await refetch()).data ?? 'denied', [refetch]);
  useEffect(() => subscribeToForeground(() => void refreshAccess()), [refreshAccess]);
  return { access: data ?? null, refreshAccess };
}
