import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { resolveApiUrl } from '@/api/api-url';
import { App } from '@/App';
import { createDatabaseRegistry } from '@/db/database-registry';
import { createNativeRouteMap } from '@/features/route/components/NativeRouteMap';
import { createRouteRecorder } from '@/features/route/route-recorder';
import { systemClock } from '@/services/clock';
import { expoDocuments } from '@/services/expo-documents';
import { getExpoLocaleSettings } from '@/services/expo-locale';
import { defineLocationTask, expoLocation } from '@/services/expo-location';
import { expoSqlDriver } from '@/services/expo-sql-driver';
import { expoTokenStore } from '@/services/expo-token-store';
import { createNetInfoConnectivity } from '@/services/netinfo-connectivity';
import type { Services } from '@/services/services';

const config = Constants.expoConfig;

const services: Services = {
  apiUrl: resolveApiUrl(config?.extra?.apiUrl, config?.hostUri),
  fetch: (request) => fetch(request),
  clock: systemClock,
  connectivity: createNetInfoConnectivity(),
  createId: randomUUID,
  databases: createDatabaseRegistry(expoSqlDriver, systemClock),
  documents: expoDocuments,
  locale: getExpoLocaleSettings(),
  location: expoLocation,
  RouteMap: createNativeRouteMap({ hasGoogleMapsKey: config?.extra?.hasGoogleMapsKey === true }),
  storage: AsyncStorage,
  tokenStore: expoTokenStore,
};

const routeRecorder = createRouteRecorder(services);
defineLocationTask(routeRecorder.handleFixes);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services, routeRecorder }));
