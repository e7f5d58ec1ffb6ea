import { type ReactNode, useMemo } from 'react';

import { QueryScreen } from '@/components/ui/QueryScreen';
import { useDatabaseQuery } from '@/db/query-hooks';
import type { Preferences } from '@/db/schema';
import { createFormatter } from '@/i18n/formatter';
import { FormatterContext } from '@/i18n/formatter-context';
import { createRequiredContext } from '@/lib/required-context';
import { useServices } from '@/services/services-context';

import { loadPreferences } from './preferences-repository';

const [PreferencesContext, usePreferences] = createRequiredContext<Preferences>('usePreferences');
export { usePreferences };

/** Provides the preferences and the formatter that follows them. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { locale } = useServices();
  const query = useDatabaseQuery({
    key: ['preferences'],
    tables: ['preferences'],
    load: (reader) => loadPreferences(reader, locale),
  });
  const formatter = useMemo(
    () => createFormatter(locale, query.data ?? locale),
    [locale, query.data],
  );

  return (
    <QueryScreen query={query}>
      {(preferences) => (
        <PreferencesContext value={preferences}>
          <FormatterContext value={formatter}>{children}</FormatterContext>
        </PreferencesContext>
      )}
    </QueryScreen>
  );
}
