/** The browser preview's entry point. It hands stand-ins for the phone to the unchanged app. */
import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';

import { App } from '@/App';
import { createDatabaseRegistry } from '@/db/database-registry';
import { GridRouteMap } from '@/features/route/components/GridRouteMap';
import { createRouteRecorder } from '@/features/route/route-recorder';
import { expoSqlDriver } from '@/services/expo-sql-driver';
import type { Services } from '@/services/services';

import { createPlainTokenStore } from '../stand-ins/storage';
import { createBrowserDocuments } from './browser-documents';
import { getBrowserLocaleSettings } from './browser-locale';
import { createPreviewControls, loadPreviewDevice, loadPreviewSettings } from './preview-controls';
import { PreviewFrame } from './PreviewFrame';

const settings = loadPreviewSettings();
const device = loadPreviewDevice();

const services: Services = {
  apiUrl: `http://127.0.0.1:${settings.apiPort}`,
  fetch: device.wrapFetch((request) => fetch(request)),
  clock: device.clock,
  connectivity: device.connectivity,
  createId: randomUUID,
  databases: createDatabaseRegistry(device.wrapSqlDriver(expoSqlDriver), device.clock),
  documents: createBrowserDocuments(`http://127.0.0.1:${settings.printerPort}`),
  locale: getBrowserLocaleSettings(),
  location: device.location,
  RouteMap: GridRouteMap,
  storage: AsyncStorage,
  tokenStore: createPlainTokenStore(AsyncStorage),
};

const routeRecorder = createRouteRecorder(services);
const controls = createPreviewControls(device, routeRecorder, settings);
window.previewControls = controls;

function Preview(): ReactNode {
  return (
    <PreviewFrame controls={controls}>
      <App services={services} routeRecorder={routeRecorder} />
    </PreviewFrame>
  );
}

registerRootComponent(Preview);
