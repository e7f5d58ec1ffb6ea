import { addToDate, type DateRange, getPeriodRange, type IsoDate } from '@/lib/dates';

export const RANGE_PRESETS = ['thisMonth', 'lastMonth', 'thisYear'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export function getPresetRange(preset: RangePreset, today: IsoDate): DateRange {
  if (preset === 'thisYear') return getPeriodRange(today, 'year');
  return getPeriodRange(preset === 'lastMonth' ? addToDate(today, { months: -1 }) : today, 'month');
}

export function findRangeError({ startDate, endDate }: DateRange): 'reversed' | 'tooLong' | null {
  if (endDate < startDate) return 'reversed';
  return addToDate(endDate, { months: -12 }) >= startDate ? 'tooLong' : null;
}

/** "Roadtally 2027-01-01 to 2027-01-31.pdf", in ASCII so that every computer accepts it. */
export function buildFileName(range: DateRange, extension: string, subject?: string): string {
  const { startDate, endDate } = range;
  const dates = startDate === endDate ? startDate : `${startDate} to ${endDate}`;
  return `${['Roadtally', subject, dates].filter(Boolean).join(' ')}.${extension}`;
}
