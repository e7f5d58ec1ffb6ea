import { DateTime } from 'luxon';

import {
  countDaysBetween,
  type DateRange,
  getLocalDate,
  type IsoDate,
  MINUTE_MS,
} from '@/lib/dates';
import type { LocaleSettings } from '@/services/locale';

import { t } from '.';

const DATE_STYLES = {
  /** Thursday 14 January */
  weekdayDate: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thursday 14 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** Thu 14 Jan 2027 */
  shortFull: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** 14 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 14 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  monthNarrow: { month: 'narrow' },
  year: { year: 'numeric' },
  weekdayShort: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  formatDate(date: IsoDate, style: DateStyle): string;
  /** The weekday and date, with the year unless it is the year of `today`. */
  formatDayTitle(date: IsoDate, today: IsoDate): string;
  /** "Today", "Yesterday" or the day's title. */
  formatRelativeDate(date: IsoDate, today: IsoDate): string;
  formatDateRange(range: DateRange): string;
  /** The time of day, preceded by its date if that differs from `contextDate`. */
  formatTime(time: number, contextDate?: IsoDate): string;
  formatTimeRange(startTime: number, endTime: number, contextDate?: IsoDate): string;
}

export function createDateFormatter(locale: LocaleSettings): DateFormatter {
  const formatCache = new Map<string, Intl.DateTimeFormat>();

  // A cached format keeps the zone that it was created in, and drivers cross time zones. Every
  // format therefore uses UTC, and callers shift an instant by its local offset.
  function getFormat(name: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    const format =
      formatCache.get(name) ??
      new Intl.DateTimeFormat(locale.languageTag, {
        ...options,
        calendar: 'gregory',
        timeZone: 'UTC',
      });
    formatCache.set(name, format);
    return format;
  }

  function formatDate(date: IsoDate, style: DateStyle): string {
    return getFormat(style, DATE_STYLES[style]).format(Date.parse(date));
  }

  function formatDayTitle(date: IsoDate, today: IsoDate): string {
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekdayDate' : 'shortFull');
  }

  function formatTime(time: number, contextDate?: IsoDate): string {
    const timeOfDay = getFormat('time', {
      hour: locale.uses24HourClock ? '2-digit' : 'numeric',
      minute: '2-digit',
      hourCycle: locale.uses24HourClock ? 'h23' : 'h12',
    }).format(time + DateTime.fromMillis(time).offset * MINUTE_MS);
    const date = getLocalDate(time);
    const showsDate = contextDate !== undefined && date !== contextDate;
    return showsDate ? `${formatDate(date, 'dayMonth')}, ${timeOfDay}` : timeOfDay;
  }

  return {
    formatDate,
    formatDayTitle,
    formatTime,
    formatRelativeDate(date, today) {
      const dayOffset = countDaysBetween(today, date);
      if (dayOffset === 0) return t('common.today');
      return dayOffset === -1 ? t('common.yesterday') : formatDayTitle(date, today);
    },
    formatDateRange: ({ startDate, endDate }) =>
      startDate === endDate
        ? formatDate(startDate, 'medium')
        : `${formatDate(startDate, 'medium')} – ${formatDate(endDate, 'medium')}`,
    formatTimeRange: (startTime, endTime, contextDate) =>
      `${formatTime(startTime, contextDate)} – ${formatTime(endTime, contextDate && getLocalDate(startTime))}`,
  };
}
