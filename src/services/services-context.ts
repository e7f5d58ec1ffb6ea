import { useSyncExternalStore } from 'react';

import { createRequiredContext } from '@/lib/required-context';

import type { Services } from './services';

export const [ServicesContext, useServices] = createRequiredContext<Services>('useServices');

export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribe, () => connectivity.getState().isOnline);
}
