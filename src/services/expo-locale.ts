import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { LocaleSettings } from './locale';

export function getExpoLocaleSettings(): LocaleSettings {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  const usesMiles = locale.measurementSystem === 'us' || locale.measurementSystem === 'uk';
  // expo-localization numbers weekdays from Sunday.
  const firstWeekday = calendar.firstWeekday ?? Weekday.MONDAY;
  return {
    languageTag: locale.languageTag,
    currency: locale.currencyCode ?? 'USD',
    distanceUnit: usesMiles ? 'mi' : 'km',
    firstWeekday: firstWeekday === Weekday.SUNDAY ? 7 : firstWeekday - 1,
    uses24HourClock: calendar.uses24hourClock ?? true,
  };
}
