import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { ErrorState } from '@/components/ui/states';
import { useToast } from '@/components/ui/Toast';
import type { Database } from '@/db/database';
import { DatabaseContext } from '@/db/database-context';
import { createQueryClient, invalidateQueriesOnCommit } from '@/db/query-client';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { UserContext, useSessionState } from '@/features/auth/session-context';
import type { Account } from '@/features/auth/stored-account';
import { PreferencesProvider } from '@/features/preferences/PreferencesProvider';
import { SyncProvider } from '@/features/sync/SyncProvider';
import { RecordingProvider } from '@/features/workday/components/RecordingProvider';
import { useServices } from '@/services/services-context';

import { RootNavigator } from './RootNavigator';

/** Shows Sign-in, or the app for the stored account. */
export function SessionGate(): ReactNode {
  const { account } = useSessionState();
  return account ? <AccountScope key={account.user.id} account={account} /> : <SignInScreen />;
}

function AccountScope({ account }: { account: Account }): ReactNode {
  const { databases } = useServices();
  const query = useQuery({
    queryKey: ['database', account.user.id],
    queryFn: () => databases.openDatabase(account.user.id),
    structuralSharing: false,
  });

  // Recording continues behind Sign-in while the session is expired.
  return (
    <QueryScreen query={query}>
      {(database) => (
        <DatabaseProvider database={database}>
          <UserContext value={account.user}>
            <RecordingProvider>
              {account.isExpired ? (
                <SignInScreen />
              ) : (
                <SyncProvider>
                  <PreferencesProvider>
                    <ErrorBoundary FallbackComponent={CrashScreen}>
                      <RootNavigator />
                    </ErrorBoundary>
                  </PreferencesProvider>
                </SyncProvider>
              )}
            </RecordingProvider>
          </UserContext>
        </DatabaseProvider>
      )}
    </QueryScreen>
  );
}

/** A screen that fails to render must not close the app, which would end the recording. */
function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <ErrorState onRetry={() => resetErrorBoundary()} />
    </Screen>
  );
}

/** Gives each database its own query cache, so that two accounts never share a result. */
function DatabaseProvider(props: { database: Database; children: ReactNode }): ReactNode {
  const { database, children } = props;
  const { t } = useTranslation();
  const showToast = useToast();
  const [queryClient] = useState(() => createQueryClient(() => showToast(t('common.saveFailed'))));
  useEffect(() => invalidateQueriesOnCommit(database, queryClient), [database, queryClient]);
  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}
