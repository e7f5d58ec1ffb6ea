import type { Reader } from '@/db/database';
import type { Entry } from '@/db/schema';
import type { Totals } from '@/features/totals/totals';
import {
  type CategoryTotal,
  loadCategoryTotals,
  loadTotals,
} from '@/features/totals/totals-repository';
import { groupBy, sumBy } from '@/lib/collections';
import { getPeriodRange, type IsoDate } from '@/lib/dates';

import { type EntryListItem, loadEntries } from './entry-repository';

export interface MoneyMonth {
  startDate: IsoDate;
  totals: Totals;
  categoryTotals: CategoryTotal[];
  entries: EntryListItem[];
}

export type CategoryFilter = Pick<Entry, 'kind' | 'category'>;

export interface EntryDay {
  date: IsoDate;
  entries: EntryListItem[];
  /** The signed sum of the listed entries. */
  sumCents: number;
}

export async function loadMoneyMonth(reader: Reader, startDate: IsoDate): Promise<MoneyMonth> {
  const range = getPeriodRange(startDate, 'month');
  return {
    startDate,
    totals: await loadTotals(reader, range),
    categoryTotals: await loadCategoryTotals(reader, range),
    entries: await loadEntries(reader, range),
  };
}

export function getSignedCents({ kind, amountCents }: Pick<Entry, 'kind' | 'amountCents'>): number {
  return kind === 'earning' ? amountCents : -amountCents;
}

export function matchesFilter(item: CategoryFilter, filter: CategoryFilter): boolean {
  return item.kind === filter.kind && item.category === filter.category;
}

/** Groups the entries that match `filter` by date, newest first. */
export function groupEntriesByDay(
  entries: EntryListItem[],
  filter: CategoryFilter | null,
): EntryDay[] {
  const matchingEntries = filter
    ? entries.filter((entry) => matchesFilter(entry, filter))
    : entries;
  return [...groupBy(matchingEntries, (entry) => entry.date)]
    .map(([date, dayEntries]) => ({
      date,
      entries: dayEntries,
      sumCents: sumBy(dayEntries, getSignedCents),
    }))
    .reverse();
}
