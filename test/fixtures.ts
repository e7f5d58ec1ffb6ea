import { createDriveSimulator, type DriveLeg } from '@dev/stand-ins/simulated-drive';

import type { Entry } from '@/db/schema';
import type { TripInput } from '@/features/cargo/trip-repository';
import { createFormatter } from '@/i18n/formatter';
import type { DistanceUnit } from '@/lib/units';
import type { LocaleSettings } from '@/services/locale';
import type { LocationFix } from '@/services/location';

export const TODAY = '2027-01-14';
export const NOW = Date.parse('2027-01-14T08:00Z');

export const LOCALE: LocaleSettings = {
  languageTag: 'en-US',
  currency: 'USD',
  distanceUnit: 'km',
  firstWeekday: 1,
  uses24HourClock: true,
};

export function createTestFormatter(
  languageTag = 'en-US',
  currency = 'USD',
  distanceUnit: DistanceUnit = 'km',
) {
  return createFormatter({ ...LOCALE, languageTag }, { currency, distanceUnit });
}

export function createEntry(fields: Partial<Entry> = {}): Entry {
  return {
    id: 'entry-1',
    date: TODAY,
    kind: 'expense',
    amountCents: 11_840,
    category: 'fuel',
    paymentMethod: 'card',
    memo: null,
    cargoTripId: null,
    ...fields,
  };
}

export function createTripInput(fields: Partial<TripInput> = {}): TripInput {
  const loadAt = fields.loadAt ?? NOW;
  return {
    id: 'load-1',
    loadPlace: 'Harbour',
    loadAt,
    unloadPlace: 'Depot',
    unloadAt: loadAt + 3_600_000,
    cargoType: 'Pallets',
    weightKg: null,
    client: null,
    transportCostCents: 15_000,
    paymentMethod: 'transfer',
    isPaid: false,
    ...fields,
  };
}

/** Builds fixes from `[seconds after NOW, latitude]`, at longitude 127 with 10 m accuracy. */
export function createFixes(
  samples: [number, number][],
  fields: Partial<LocationFix> = {},
): LocationFix[] {
  return samples.map(([seconds, lat]) => ({
    recordedAt: NOW + seconds * 1000,
    lat,
    lng: 127,
    accuracyM: 10,
    speedMps: null,
    ...fields,
  }));
}

/** A northbound drive of 111.2 m per 15 s. */
export function createDriveFixes(fixCount: number, firstIndex = 0): LocationFix[] {
  const indexes = Array.from({ length: fixCount }, (_, index) => firstIndex + index);
  return createFixes(indexes.map((index) => [index * 15, 37.5 + index * 0.001]));
}

/** A winding drive with GPS noise, starting at NOW. */
export function simulateDrive(leg: Omit<DriveLeg, 'startTime'>): LocationFix[] {
  return createDriveSimulator('test')({ ...leg, startTime: NOW });
}
