import type { Reader, Transaction } from '@/db/database';
import { findRecord, saveRecord } from '@/db/records';
import { type Preferences, PREFERENCES_ID } from '@/db/schema';
import type { LocaleSettings } from '@/services/locale';

/** Returns the stored preferences, or the phone's defaults until sync has delivered them. */
export async function loadPreferences(
  reader: Reader,
  locale: LocaleSettings,
): Promise<Preferences> {
  const { currency, distanceUnit } = locale;
  const preferences = await findRecord(reader, 'preferences', PREFERENCES_ID);
  return preferences ?? { id: PREFERENCES_ID, currency, distanceUnit, dailyGoalCents: null };
}

export async function updatePreferences(
  transaction: Transaction,
  locale: LocaleSettings,
  changes: Partial<Omit<Preferences, 'id'>>,
): Promise<void> {
  const preferences = await loadPreferences(transaction, locale);
  await saveRecord(transaction, 'preferences', { ...preferences, ...changes });
}
