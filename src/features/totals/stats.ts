import type { Stat } from '@/components/ui/StatRow';
import { t } from '@/i18n';
import { formatHours, type Formatter } from '@/i18n/formatter';
import type { ColorName } from '@/theme/colors';

import type { Totals } from './totals';

type StatName =
  'net' | 'income' | 'expenses' | 'distance' | 'workingTime' | 'daysWorked' | 'cargoTrips';

/** Returns each figure of `totals`, labelled and formatted for a `StatRow`. */
export function getTotalsStats(totals: Totals, formatter: Formatter): Record<StatName, Stat> {
  const { formatMoney, formatNumber } = formatter;
  const createStat = (name: StatName, value: string, color?: ColorName): Stat => ({
    label: t(`totals.${name}`),
    value,
    color,
  });
  return {
    net: createStat('net', formatMoney(totals.netCents), getNetColor(totals.netCents)),
    income: createStat('income', formatMoney(totals.incomeCents), 'income'),
    expenses: createStat('expenses', formatMoney(totals.expenseCents), 'expense'),
    distance: createStat('distance', formatter.formatDistance(totals.distanceKm)),
    workingTime: createStat('workingTime', formatHours(totals.workingTimeMs)),
    daysWorked: createStat('daysWorked', formatNumber(totals.workedDayCount)),
    cargoTrips: createStat('cargoTrips', formatNumber(totals.tripCount)),
  };
}

export function getNetColor(netCents: number): ColorName {
  if (netCents === 0) return 'text';
  return netCents > 0 ? 'income' : 'expense';
}
