import { type ReactNode, useEffect, useMemo } from 'react';

import { useDatabase } from '@/db/database-context';
import { useSession, useUser } from '@/features/auth/session-context';
import { createRequiredContext } from '@/lib/required-context';
import { useServices } from '@/services/services-context';
import { subscribeToForeground } from '@/services/time-hooks';

import { SyncEngine } from './sync-engine';

const [SyncEngineContext, useSyncEngine] = createRequiredContext<SyncEngine>('useSyncEngine');
export { useSyncEngine };

/** Runs sync while it is mounted. */
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const session = useSession();
  const database = useDatabase();
  const userId = useUser().id;
  const engine = useMemo(
    () => new SyncEngine(services, session, database, userId),
    [services, session, database, userId],
  );

  useEffect(() => engine.start(), [engine]);
  useEffect(() => subscribeToForeground(() => engine.requestSync()), [engine]);

  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}
