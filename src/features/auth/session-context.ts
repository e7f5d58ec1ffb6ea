import { useSyncExternalStore } from 'react';

import { createRequiredContext } from '@/lib/required-context';

import type { Session, SessionState } from './session';
import type { User } from './stored-account';

export const [SessionContext, useSession] = createRequiredContext<Session>('useSession');
export const [UserContext, useUser] = createRequiredContext<User>('useUser');

export function useSessionState(): SessionState {
  const session = useSession();
  return useSyncExternalStore(session.subscribe, session.getState);
}
