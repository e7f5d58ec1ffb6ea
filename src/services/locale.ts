import type { DistanceUnit } from '@/lib/units';

export interface LocaleSettings {
  languageTag: string;
  /** The defaults for a new account. */
  currency: string;
  distanceUnit: DistanceUnit;
  /** An ISO weekday: 1 is Monday and 7 is Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean;
}
