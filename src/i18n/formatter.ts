import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/dates';
import { createMoneyFormatter, type MoneyFormatter } from '@/lib/money';
import { convertKmToUnit, type DistanceUnit } from '@/lib/units';
import type { LocaleSettings } from '@/services/locale';

import { t } from '.';
import { createDateFormatter, type DateFormatter } from './date-formatter';

/** Formats figures in the phone's locale and the account's currency and distance unit. */
export interface Formatter extends MoneyFormatter, DateFormatter {
  locale: LocaleSettings;
  currency: string;
  distanceUnit: DistanceUnit;
  formatNumber(value: number, maxFractionDigits?: 0 | 1 | 2): string;
  /** "312.4 km" */
  formatDistance(distanceKm: number): string;
  /** "148,420 km" */
  formatWholeDistance(distanceKm: number): string;
  formatWeight(weightKg: number): string;
  formatPercent(fraction: number): string;
}

export function createFormatter(
  locale: LocaleSettings,
  { currency, distanceUnit }: { currency: string; distanceUnit: DistanceUnit },
): Formatter {
  const { languageTag } = locale;
  const createNumberFormat = (maximumFractionDigits: number): Intl.NumberFormat =>
    new Intl.NumberFormat(languageTag, { maximumFractionDigits });
  const numberFormats = [
    createNumberFormat(0),
    createNumberFormat(1),
    createNumberFormat(2),
  ] as const;

  const formatNumber: Formatter['formatNumber'] = (value, maxFractionDigits = 0) =>
    numberFormats[maxFractionDigits].format(value);
  const formatLength = (distanceKm: number, maxFractionDigits: 0 | 1): string =>
    t(`units.${distanceUnit}`, {
      value: formatNumber(convertKmToUnit(distanceKm, distanceUnit), maxFractionDigits),
    });

  return {
    ...createMoneyFormatter(languageTag, currency),
    ...createDateFormatter(locale),
    locale,
    currency,
    distanceUnit,
    formatNumber,
    formatDistance: (distanceKm) => formatLength(distanceKm, 1),
    formatWholeDistance: (distanceKm) => formatLength(distanceKm, 0),
    formatWeight: (weightKg) => t('units.kg', { value: formatNumber(weightKg, 2) }),
    formatPercent: (fraction) => t('units.percent', { value: formatNumber(fraction * 100) }),
  };
}

/** "9 h 42" */
export function formatHours(durationMs: number): string {
  const minuteCount = Math.round(durationMs / MINUTE_MS);
  return t('units.hoursMinutes', {
    hours: Math.floor(minuteCount / 60),
    minutes: padToTwoDigits(minuteCount % 60),
  });
}

/** "38 min" below an hour, otherwise "1 h 20". */
export function formatDuration(durationMs: number): string {
  const minutes = Math.round(durationMs / MINUTE_MS);
  return minutes < 60 ? t('units.minutes', { minutes }) : formatHours(durationMs);
}

/** "7:48:21" */
export function formatStopwatch(durationMs: number): string {
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor(durationMs / MINUTE_MS) % 60;
  const seconds = Math.floor(durationMs / SECOND_MS) % 60;
  return `${hours}:${padToTwoDigits(minutes)}:${padToTwoDigits(seconds)}`;
}

/** Joins the non-empty parts of a subtitle with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
