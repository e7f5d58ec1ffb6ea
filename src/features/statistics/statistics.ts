import type { Reader } from '@/db/database';
import { EMPTY_TOTALS, sumTotals, type Totals } from '@/features/totals/totals';
import {
  type CategoryTotal,
  loadCategoryTotals,
  loadDailyTotals,
  loadTotals,
} from '@/features/totals/totals-repository';
import { groupBy, sumBy } from '@/lib/collections';
import {
  addToDate,
  type DateRange,
  getLocalDate,
  getMonthStart,
  getPeriodRange,
  isDateInRange,
  type IsoDate,
  listDates,
} from '@/lib/dates';

const MAX_SLICE_COUNT = 5;
const MIN_SLICE_SHARE = 0.04;

export interface Period {
  unit: 'month' | 'year';
  startDate: IsoDate;
}

/** One day of a month, or one month of a year. */
export interface Bucket {
  startDate: IsoDate;
  totals: Totals;
}

export interface ExpenseSlice {
  /** Null for the slice that groups the small categories. */
  category: string | null;
  amountCents: number;
}

export interface Statistics {
  period: Period;
  totals: Totals;
  buckets: Bucket[];
  expenseSlices: ExpenseSlice[];
  previousRange: DateRange;
  previousTotals: Totals;
}

export async function loadStatistics(reader: Reader, period: Period): Promise<Statistics> {
  const range = getPeriodRange(period.startDate, period.unit);
  const dailyTotals = await loadDailyTotals(reader, range);
  const bucketDates = groupBy(listDates(range), (date) =>
    period.unit === 'year' ? getMonthStart(date) : date,
  );
  const previousRange = getPreviousRange(period, getLocalDate(reader.currentTime));
  return {
    period,
    totals: sumTotals(dailyTotals.values()),
    buckets: [...bucketDates].map(([startDate, dates]) => ({
      startDate,
      totals: sumTotals(dates.map((date) => dailyTotals.get(date) ?? EMPTY_TOTALS)),
    })),
    expenseSlices: groupExpenseSlices(await loadCategoryTotals(reader, range)),
    previousRange,
    previousTotals: await loadTotals(reader, previousRange),
  };
}

/** A period in progress is compared with the same days of the previous one, not with all of it. */
function getPreviousRange({ unit, startDate }: Period, today: IsoDate): DateRange {
  const previousRange = getPeriodRange(addToDate(startDate, { [unit]: -1 }), unit);
  const range = getPeriodRange(startDate, unit);
  const isInProgress = isDateInRange(today, range) && today !== range.endDate;
  return isInProgress
    ? { ...previousRange, endDate: addToDate(today, { [unit]: -1 }) }
    : previousRange;
}

/** `categoryTotals` lists the largest category first. */
export function groupExpenseSlices(categoryTotals: CategoryTotal[]): ExpenseSlice[] {
  const expenses = categoryTotals.filter((total) => total.kind === 'expense');
  const minAmountCents = sumBy(expenses, (total) => total.amountCents) * MIN_SLICE_SHARE;
  const largeExpenses = expenses
    .slice(0, MAX_SLICE_COUNT - 1)
    .filter((total) => total.amountCents >= minAmountCents);
  const smallExpenses = expenses.slice(largeExpenses.length);
  if (smallExpenses.length <= 1) return expenses;
  const amountCents = sumBy(smallExpenses, (total) => total.amountCents);
  return [...largeExpenses, { category: null, amountCents }];
}
