import type * as v from 'valibot';

import { createDistanceSchema, formatQuantityInput } from '@/components/form/field-schemas';
import type { Formatter } from '@/i18n/formatter';
import { convertKmToUnit } from '@/lib/units';

const ODOMETER_LIMIT = 10_000_000;

export function createOdometerSchema(
  formatter: Formatter,
  savedKm?: number | null,
): v.GenericSchema<string, number | null> {
  return createDistanceSchema(formatter, { limit: ODOMETER_LIMIT, allowsZero: true, savedKm });
}

/** Formats an estimate in whole units, as a dashboard shows it. */
export function formatOdometerEstimate(
  estimate: { odometerKm: number } | null,
  formatter: Formatter,
): string {
  const distance =
    estimate && Math.round(convertKmToUnit(estimate.odometerKm, formatter.distanceUnit));
  return formatQuantityInput(distance, formatter);
}
