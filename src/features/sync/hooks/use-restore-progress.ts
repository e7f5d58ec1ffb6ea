import { useScreenQuery } from '@/db/query-hooks';
import { isRegisteredOnThisPhone } from '@/features/auth/stored-account';

import { pullProgress } from '../pull';

/** Returns the number of records received while a new phone is still being filled, otherwise null. */
export function useRestoredRecordCount(): number | null {
  const { data } = useScreenQuery({
    key: ['restore-progress'],
    tables: ['local_value'],
    load: async (reader) => {
      if (await isRegisteredOnThisPhone.load(reader)) return null;
      const progress = await pullProgress.load(reader);
      return progress?.isRestored ? null : (progress?.recordCount ?? 0);
    },
  });
  return data ?? null;
}
