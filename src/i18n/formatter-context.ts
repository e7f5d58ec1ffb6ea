import { createRequiredContext } from '@/lib/required-context';

import type { Formatter } from './formatter';

export const [FormatterContext, useFormatter] = createRequiredContext<Formatter>('useFormatter');
