/** The only code that adds up money, distance and working time. Every screen and export uses it. */
import { between, count, desc, type SQL, sql } from 'drizzle-orm';

import type { Reader } from '@/db/database';
import { cargoTrips, entries, type EntryKind, workdays } from '@/db/schema';
import type { DateRange, IsoDate } from '@/lib/dates';

import { EMPTY_TOTALS, sumTotals, type Totals } from './totals';

export const TOTALS_TABLES = ['entry', 'workday', 'cargo_trip'] as const;

/** The totals of each date that has records. */
export type DailyTotals = Map<IsoDate, Totals>;

export interface CategoryTotal {
  kind: EntryKind;
  category: string;
  amountCents: number;
}

/** An active workday counts up to `reader.currentTime`. */
export async function loadDailyTotals(reader: Reader, range: DateRange): Promise<DailyTotals> {
  const { startDate, endDate } = range;
  const endTime = sql`coalesce(${workdays.endedAt}, ${reader.currentTime})`;

  const moneyRows = await reader.sql
    .select({
      date: entries.date,
      incomeCents: sumAmounts('earning'),
      expenseCents: sumAmounts('expense'),
      entryCount: count(),
    })
    .from(entries)
    .where(between(entries.date, startDate, endDate))
    .groupBy(entries.date);
  const workRows = await reader.sql
    .select({
      date: workdays.date,
      distanceKm: sql<number>`sum(${workdays.distanceKm})`,
      workingTimeMs: sql<number>`sum(max(0, ${endTime} - ${workdays.startedAt}))`,
      workedDayCount: sql<number>`1`,
    })
    .from(workdays)
    .where(between(workdays.date, startDate, endDate))
    .groupBy(workdays.date);
  const tripRows = await reader.sql
    .select({ date: cargoTrips.date, tripCount: count() })
    .from(cargoTrips)
    .where(between(cargoTrips.date, startDate, endDate))
    .groupBy(cargoTrips.date);

  const dailyTotals: DailyTotals = new Map();
  for (const { date, ...figures } of [...moneyRows, ...workRows, ...tripRows]) {
    const totals = { ...(dailyTotals.get(date) ?? EMPTY_TOTALS), ...figures };
    dailyTotals.set(date, { ...totals, netCents: totals.incomeCents - totals.expenseCents });
  }
  return dailyTotals;
}

export async function loadTotals(reader: Reader, range: DateRange): Promise<Totals> {
  return sumTotals((await loadDailyTotals(reader, range)).values());
}

/** Returns earnings before expenses, each with the largest category first. */
export function loadCategoryTotals(reader: Reader, range: DateRange): Promise<CategoryTotal[]> {
  const amountCents = sql<number>`sum(${entries.amountCents})`;
  return reader.sql
    .select({ kind: entries.kind, category: entries.category, amountCents })
    .from(entries)
    .where(between(entries.date, range.startDate, range.endDate))
    .groupBy(entries.kind, entries.category)
    .orderBy(entries.kind, desc(amountCents));
}

function sumAmounts(kind: EntryKind): SQL<number> {
  return sql<number>`sum(case when ${entries.kind} = ${kind} then ${entries.amountCents} else 0 end)`;
}
