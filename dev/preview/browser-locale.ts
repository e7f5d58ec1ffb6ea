import { Info } from 'luxon';

import type { LocaleSettings } from '@/services/locale';

/** A browser reports no currency, so the preview knows those of a few regions. */
const REGION_CURRENCIES: Record<string, string> = {
  AU: 'AUD',
  CA: 'CAD',
  CH: 'CHF',
  DE: 'EUR',
  ES: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  IN: 'INR',
  IT: 'EUR',
  JP: 'JPY',
  KR: 'KRW',
};
const MILE_REGIONS = ['US', 'GB'];

export function getBrowserLocaleSettings(): LocaleSettings {
  const languageTag = navigator.language;
  const region = new Intl.Locale(languageTag).maximize().region ?? '';
  return {
    languageTag,
    currency: REGION_CURRENCIES[region] ?? 'USD',
    distanceUnit: MILE_REGIONS.includes(region) ? 'mi' : 'km',
    firstWeekday: Info.getStartOfWeek({ locale: languageTag }),
    uses24HourClock: !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions()
      .hour12,
  };
}
