import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Screen } from './Screen';
import { QueryView } from './states';

interface QueryScreenProps<Data> {
  query: UseQueryResult<Data>;
  /** Shown above the loading and error states. */
  header?: ReactNode;
  /** Renders a whole screen. */
  children: (data: Data) => ReactNode;
}

/** Like `QueryView`, for a screen whose header or footer also depends on the data. */
export function QueryScreen<Data>({ query, header, children }: QueryScreenProps<Data>): ReactNode {
  if (query.isSuccess) return children(query.data);
  return (
    <Screen header={header}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
