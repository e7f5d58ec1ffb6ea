import '@/i18n';

import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmProvider } from '@/components/ui/ConfirmDialog';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { ToastProvider } from '@/components/ui/Toast';
import { createQueryClient } from '@/db/query-client';
import { restoreSession } from '@/features/auth/session';
import { SessionContext } from '@/features/auth/session-context';
import { RouteRecorderContext } from '@/features/route/recorder-context';
import type { RouteRecorder } from '@/features/route/route-recorder';
import { SessionGate } from '@/navigation/SessionGate';
import type { Services } from '@/services/services';
import { ServicesContext, useServices } from '@/services/services-context';
import { FONT_ASSETS } from '@/theme/font-assets';
import { storedAppearance } from '@/theme/theme-context';
import { ThemeProvider } from '@/theme/ThemeProvider';

interface AppProps {
  services: Services;
  /** Created by the entry point, because the location task uses it without a React tree. */
  routeRecorder: RouteRecorder;
}

export function App({ services, routeRecorder }: AppProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <RouteRecorderContext value={routeRecorder}>
              <QueryClientProvider client={queryClient}>
                <Startup />
              </QueryClientProvider>
            </RouteRecorderContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the splash screen until the fonts, the appearance and the session have loaded. */
function Startup(): ReactNode {
  const services = useServices();
  const query = useQuery({
    queryKey: ['startup'],
    queryFn: () =>
      Promise.all([
        restoreSession(services),
        storedAppearance.load(services.storage),
        loadFonts(FONT_ASSETS),
      ]),
  });
  useEffect(() => {
    if (!query.isPending) hideSplashScreen();
  }, [query.isPending]);

  if (query.isPending) return null;
  const [, appearance] = query.data ?? [];
  return (
    <ThemeProvider initialAppearance={appearance ?? 'system'}>
      <ConfirmProvider>
        <ToastProvider>
          <QueryScreen query={query}>
            {([session]) => (
              <SessionContext value={session}>
                <SessionGate />
              </SessionContext>
            )}
          </QueryScreen>
        </ToastProvider>
      </ConfirmProvider>
    </ThemeProvider>
  );
}
