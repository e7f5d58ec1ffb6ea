import type { ApiClient } from '@/api/client';
import type { Database } from '@/db/database';
import type { DocumentService } from '@/services/documents';

/** What one sync run is bound to. A sign-in during the run changes none of it. */
export interface SyncContext {
  api: ApiClient;
  database: Database;
  documents: DocumentService;
  userId: string;
  deviceId: string;
}
