import { DateTime } from 'luxon';
import { parse } from 'papaparse';

import { type LocationFix, normalizeFix } from '@/services/location';

const COLUMN_NAMES = ['recordedAt', 'lat', 'lng', 'accuracyM', 'speedMps'] as const;

type ColumnName = (typeof COLUMN_NAMES)[number];

/** Parses a CSV trace. Throws an error that names the row and column of an invalid value. */
export function parseTrace(csv: string): LocationFix[] {
  const {
    data: rows,
    meta,
    errors,
  } = parse<Record<string, string | undefined>>(csv.replace(/\r\n?/g, '\n'), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (name) => name.trim().toLowerCase(),
    transform: (value) => value.trim(),
  });
  const missingName = COLUMN_NAMES.find((name) => !meta.fields?.includes(name.toLowerCase()));
  if (missingName) throw new Error(`The first line has no column "${missingName}"`);
  const [error] = errors;
  if (error) throw new Error(`Row ${(error.row ?? 0) + 1}: ${error.message}`);
  if (rows.length === 0) throw new Error('The trace has no rows');

  return rows.map((row, index) => {
    const getText = (name: ColumnName): string => row[name.toLowerCase()] ?? '';
    function readNumber(name: ColumnName, parseText = parseDecimal): number {
      const value = getText(name) === '' ? NaN : parseText(getText(name));
      if (!Number.isFinite(value))
        throw new Error(`Row ${index + 1}: invalid ${name} "${getText(name)}"`);
      return value;
    }
    return normalizeFix({
      recordedAt: readNumber('recordedAt', parseInstant),
      lat: readNumber('lat'),
      lng: readNumber('lng'),
      accuracyM: getText('accuracyM') === '' ? null : readNumber('accuracyM'),
      speedMps: getText('speedMps') === '' ? null : readNumber('speedMps'),
    });
  });
}

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.').replace('−', '-'));
}

/** ISO 8601, with `T` or a space before the time. Without an offset it is UTC. */
function parseInstant(text: string): number {
  return text.includes(':')
    ? DateTime.fromISO(text.replace(' ', 'T'), { zone: 'utc' }).toMillis()
    : NaN;
}
