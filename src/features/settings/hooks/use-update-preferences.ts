import { useDatabase } from '@/db/database-context';
import type { Preferences } from '@/db/schema';
import { updatePreferences } from '@/features/preferences/preferences-repository';
import { useServices } from '@/services/services-context';

export function useUpdatePreferences(): (
  changes: Partial<Omit<Preferences, 'id'>>,
) => Promise<void> {
  const database = useDatabase();
  const { locale } = useServices();
  return (changes) =>
    database.write((transaction) => updatePreferences(transaction, locale, changes));
}
