import { useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Reader, Transaction } from './database';
import { useDatabase } from './database-context';
import type { TableName } from './tables';

interface DatabaseQueryOptions<Data> {
  key: QueryKey;
  /** A commit to any of these tables reruns the query. A form passes none, to keep its snapshot. */
  tables: readonly TableName[];
  load: (reader: Reader) => Promise<Data>;
  /** Keeps the previous key's data on screen while the new key loads. */
  keepsPreviousData?: boolean;
  isEnabled?: () => boolean;
}

export function useDatabaseQuery<Data>(options: DatabaseQueryOptions<Data>): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery<Data>({
    queryKey: options.key,
    queryFn: () => database.read(options.load),
    meta: { tables: options.tables },
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    enabled: options.isEnabled,
  });
}

/**
 * A query that defers its rerun while the screen is not visible. Recording commits every few
 * seconds, and would otherwise rerun the queries of every mounted tab, also in the background.
 */
export function useScreenQuery<Data>(options: DatabaseQueryOptions<Data>): UseQueryResult<Data> {
  return useDatabaseQuery({ ...options, isEnabled: useVisibilityCheck() });
}

/** Returns a function rather than a flag, so that covering a screen does not re-render it. */
export function useVisibilityCheck(): () => boolean {
  const navigation = useNavigation();
  return () => navigation.isFocused() && AppState.currentState !== 'background';
}

/** Runs `operation` in a transaction. The query client reports a failure to the driver. */
export function useDatabaseMutation<Input = void, Result = void>(
  operation: (transaction: Transaction, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const database = useDatabase();
  return useMutation({
    mutationFn: (input: Input) => database.write((transaction) => operation(transaction, input)),
  });
}
