import type { DatabaseRegistry } from '@/db/database-registry';

import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DocumentService } from './documents';
import type { LocaleSettings } from './locale';
import type { LocationService } from './location';
import type { RouteMap } from './route-map';
import type { TokenStore } from './token-store';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Everything that differs off the phone. Each entry point builds its own. */
export interface Services {
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  clock: Clock;
  connectivity: Connectivity;
  createId: () => string;
  databases: DatabaseRegistry;
  documents: DocumentService;
  locale: LocaleSettings;
  location: LocationService;
  RouteMap: RouteMap;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
}
