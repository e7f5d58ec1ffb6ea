import { type ReactNode, useState } from 'react';

import type { Reader } from '@/db/database';
import { useDatabaseQuery } from '@/db/query-hooks';
import { useServices } from '@/services/services-context';

import { StackHeader } from '../ui/headers';
import { MissingRecordScreen } from '../ui/MissingRecordScreen';
import { QueryScreen } from '../ui/QueryScreen';

interface FormLoaderProps<Data> {
  /**
   * Resolves with the form's initial data, or with null if the record no longer exists. `newId` is
   * the id for a new record. It is fixed per form, so a repeated save creates no duplicate.
   */
  load: (reader: Reader, newId: string) => Promise<Data | null>;
  children: (data: Data) => ReactNode;
}

/** Loads a form's data once, so that a later sync does not replace what is being typed. */
export function FormLoader<Data>({ load, children }: FormLoaderProps<Data>): ReactNode {
  const [newId] = useState(useServices().createId);
  const query = useDatabaseQuery({
    key: ['form', newId],
    tables: [],
    load: (reader) => load(reader, newId),
  });
  return (
    <QueryScreen query={query} header={<StackHeader title="" isForm />}>
      {(data) => (data === null ? <MissingRecordScreen /> : children(data))}
    </QueryScreen>
  );
}
