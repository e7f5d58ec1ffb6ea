import { DateTime } from 'luxon';

import type { IsoDate } from './dates';
import { normalizeCharacters } from './decimal-input';

export const YEAR_RANGE = { startYear: 1990, endYear: 2099 };

type DatePart = 'year' | 'month' | 'day';

const SAMPLE_DATE = '2033-11-22';
const SAMPLE_PARTS: Record<string, DatePart> = { '2033': 'year', '11': 'month', '22': 'day' };
const ISO_ORDER: DatePart[] = ['year', 'month', 'day'];

/** Formats `date` in digits, in the locale's order. */
export function formatDateInput(date: IsoDate, locale: string): string {
  const options = {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    calendar: 'gregory',
    timeZone: 'UTC',
  } as const;
  return normalizeCharacters(new Intl.DateTimeFormat(locale, options).format(Date.parse(date)));
}

/**
 * Parses three numbers in the locale's order, or with the year first, with any separators.
 * Returns null for a date that does not exist, where the picker's own input would roll it over.
 */
export function parseDateInput(text: string, locale: string): IsoDate | null {
  const numbers = normalizeCharacters(text).match(/\d+/g) ?? [];
  if (numbers.length !== 3) return null;

  const order = numbers[0]?.length === 4 ? ISO_ORDER : getPartOrder(locale);
  const getPart = (part: DatePart): number => Number(numbers[order.indexOf(part)]);
  const year = getPart('year') < 100 ? 2000 + getPart('year') : getPart('year');
  if (year < YEAR_RANGE.startYear || year > YEAR_RANGE.endYear || numbers.join('').length > 8)
    return null;
  return DateTime.utc(year, getPart('month'), getPart('day')).toISODate();
}

function getPartOrder(locale: string): (DatePart | undefined)[] {
  const sampleNumbers = formatDateInput(SAMPLE_DATE, locale).match(/\d+/g) ?? [];
  return sampleNumbers.map((number) => SAMPLE_PARTS[number]);
}
