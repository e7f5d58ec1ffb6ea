import { MutationCache, QueryClient } from '@tanstack/react-query';

import type { Database } from './database';
import type { TableName } from './tables';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: readonly TableName[] };
  }
}

export function createQueryClient(onMutationError?: () => void): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({ onError: onMutationError }),
    defaultOptions: {
      // Queries read SQLite, so they must run offline. Only a commit makes one stale. An unmounted
      // query is dropped at once, so a reopened screen never starts from outdated figures.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** After each commit, invalidates the queries that read a changed table. Returns the unsubscribe. */
export function invalidateQueriesOnCommit(database: Database, client: QueryClient): () => void {
  return database.subscribe(({ changedTables }) => {
    void client.invalidateQueries({
      predicate: (query) => query.meta?.tables.some((table) => changedTables.has(table)) ?? false,
    });
  });
}

/** Runs the queries that became outdated while their screen, which is now visible, was not. */
export function rerunDeferredQueries(client: QueryClient): void {
  void client.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.isInvalidated || state.status === 'pending' },
    { cancelRefetch: false },
  );
}
