import { DateTime, type DurationLike } from 'luxon';

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and sorts as a string. */
export type IsoDate = string;

/** An inclusive range of dates. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Calendar arithmetic uses a fixed zone, in which every day has 24 hours. */
function parseDate(date: IsoDate): DateTime {
  return DateTime.fromMillis(Date.parse(date), { zone: 'utc' });
}

function serializeDate(dateTime: DateTime): IsoDate {
  const date = dateTime.toISODate();
  if (date === null) throw new Error(`Invalid date: ${dateTime.invalidReason}`);
  return date;
}

/** Returns the date of the instant `time` in the phone's time zone. */
export function getLocalDate(time: number): IsoDate {
  return serializeDate(DateTime.fromMillis(time));
}

export function getLocalTimeOfDay(time: number): { hour: number; minute: number } {
  const { hour, minute } = DateTime.fromMillis(time);
  return { hour, minute };
}

/** Returns the instant at which the phone's clock reads `hour:minute` on `date`. */
export function getLocalTime(date: IsoDate, hour = 0, minute = 0): number {
  return DateTime.fromISO(date).set({ hour, minute }).toMillis();
}

export function getEndOfLocalDate(date: IsoDate): number {
  return DateTime.fromISO(date).endOf('day').toMillis();
}

export function truncateToMinute(time: number): number {
  return time - (time % MINUTE_MS);
}

/** Adds calendar units. A day that the target month lacks becomes that month's last day. */
export function addToDate(date: IsoDate, duration: DurationLike): IsoDate {
  return serializeDate(parseDate(date).plus(duration));
}

export function countDaysBetween(fromDate: IsoDate, toDate: IsoDate): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

export function listDates({ startDate, endDate }: DateRange): IsoDate[] {
  const startTime = Date.parse(startDate);
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) =>
    new Date(startTime + index * DAY_MS).toISOString().slice(0, 10),
  );
}

export function getDayRange(date: IsoDate): DateRange {
  return { startDate: date, endDate: date };
}

export function getPeriodRange(date: IsoDate, unit: 'month' | 'year'): DateRange {
  const dateTime = parseDate(date);
  return {
    startDate: serializeDate(dateTime.startOf(unit)),
    endDate: serializeDate(dateTime.endOf(unit)),
  };
}

export function getMonthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, 8)}01`;
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

/** `firstWeekday` is an ISO weekday: 1 is Monday and 7 is Sunday. */
export function getWeekRange(date: IsoDate, firstWeekday: number): DateRange {
  const dayIndex = (parseDate(date).weekday - firstWeekday + 7) % 7;
  return {
    startDate: addToDate(date, { days: -dayIndex }),
    endDate: addToDate(date, { days: 6 - dayIndex }),
  };
}

export function isDateInRange(date: IsoDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}
