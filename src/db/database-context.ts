import { createRequiredContext } from '@/lib/required-context';

import type { Database } from './database';

export const [DatabaseContext, useDatabase] = createRequiredContext<Database>('useDatabase');
