import { DateTime } from 'luxon';
import { unparse } from 'papaparse';

import { getCategoryLabel } from '@/features/money/categories';
import { getSignedCents } from '@/features/money/money-month';
import { t } from '@/i18n';
import type { exporting } from '@/i18n/en/exporting';
import type { Formatter } from '@/i18n/formatter';
import { HOUR_MS } from '@/lib/dates';
import { getSeparators } from '@/lib/decimal-input';
import { convertKmToUnit } from '@/lib/units';

import { type ExportData, hasTypedDistance } from './export-data';

export const CSV_SUBJECTS = ['days', 'entries', 'trips'] as const;
export type CsvSubject = (typeof CSV_SUBJECTS)[number];

/** Tells a spreadsheet that the file is UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
/** Text that a spreadsheet would evaluate. A negative number is not such text. */
const FORMULA_PATTERN = /^(?!-\d+[.,]\d+$)[=+\-@\t\r]/;

type Cell = string | number | null;
type ColumnName = keyof typeof exporting.csvColumns;
type CsvRow = Partial<Record<ColumnName, Cell>>;

/** Where the decimal mark is a comma, spreadsheets expect semicolons between the fields. */
export function buildCsv(subject: CsvSubject, data: ExportData, formatter: Formatter): string {
  const usesDecimalComma = getSeparators(formatter.locale.languageTag).decimal === ',';
  const formatCell = (cell: Cell): string | null =>
    typeof cell === 'number' ? cell.toFixed(2).replace('.', usesDecimalComma ? ',' : '.') : cell;

  const rows = ROW_BUILDERS[subject](data, formatter);
  const units = { currency: formatter.currency, unit: formatter.distanceUnit };
  const columnNames = Object.keys(rows[0] ?? {}) as ColumnName[];
  const table = {
    fields: columnNames.map((name) => t(`exporting.csvColumns.${name}`, units)),
    data: rows.map((row) => Object.values(row).map(formatCell)),
  };
  const delimiter = usesDecimalComma ? ';' : ',';
  return BYTE_ORDER_MARK + unparse(table, { delimiter, escapeFormulae: FORMULA_PATTERN });
}

const ROW_BUILDERS: Record<CsvSubject, (data: ExportData, formatter: Formatter) => CsvRow[]> = {
  days: ({ days }, { distanceUnit }) =>
    days.map((day) => ({
      date: day.date,
      shift: day.type && t(`schedule.types.${day.type}`),
      start: formatLocalTime(day.workdays[0]?.startedAt),
      end: formatLocalTime(day.workdays.at(-1)?.endedAt),
      workingHours: day.totals.workingTimeMs / HOUR_MS,
      distance: convertKmToUnit(day.totals.distanceKm, distanceUnit),
      isTyped: formatBoolean(hasTypedDistance(day)),
      income: day.totals.incomeCents / 100,
      expenses: day.totals.expenseCents / 100,
      net: day.totals.netCents / 100,
    })),

  entries: ({ entries }) =>
    entries.map((entry) => ({
      date: entry.date,
      kind: t(`money.kinds.${entry.kind}`),
      category: getCategoryLabel(entry.category),
      amount: getSignedCents(entry) / 100,
      paymentMethod: t(`money.paymentMethods.${entry.paymentMethod}`),
      memo: entry.memo,
      tripDestination: entry.tripDestination,
    })),

  trips: ({ trips }) =>
    trips.map((trip) => ({
      date: trip.date,
      loadPlace: trip.loadPlace,
      loadTime: formatLocalTime(trip.loadAt),
      unloadPlace: trip.unloadPlace,
      unloadTime: formatLocalTime(trip.unloadAt),
      cargoType: trip.cargoType,
      weight: trip.weightKg,
      client: trip.client,
      transportCost: trip.transportCostCents / 100,
      isPaid: formatBoolean(trip.isPaid),
    })),
};

function formatLocalTime(time: number | null | undefined): string | null {
  if (time === null || time === undefined) return null;
  return DateTime.fromMillis(time).toSQL({ includeOffset: false })?.slice(0, 16) ?? null;
}

function formatBoolean(value: boolean): string {
  return value ? t('exporting.yes') : t('exporting.no');
}
