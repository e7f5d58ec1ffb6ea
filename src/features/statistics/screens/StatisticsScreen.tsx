import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/ui/headers';
import { PeriodSwitcher } from '@/components/ui/PeriodSwitcher';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { EmptyState, QueryView } from '@/components/ui/states';
import { useScreenQuery } from '@/db/query-hooks';
import { RestoreBanner } from '@/features/sync/components/RestoreBanner';
import { hasRecords } from '@/features/totals/totals';
import { TOTALS_TABLES } from '@/features/totals/totals-repository';
import { getPeriodRange, type IsoDate } from '@/lib/dates';
import type { ScreenProps } from '@/navigation/routes';

import { DistanceChart } from '../components/DistanceChart';
import { ExpensePieChart } from '../components/ExpensePieChart';
import { MoneyChart } from '../components/MoneyChart';
import { PeriodTotalsCard } from '../components/PeriodTotalsCard';
import { loadStatistics, type Period, type Statistics } from '../statistics';

const PERIOD_UNITS = ['month', 'year'] as const;

export function StatisticsScreen({ navigation, route }: ScreenProps<'Statistics'>): ReactNode {
  const { t } = useTranslation();
  const [unit, setUnit] = useState<Period['unit']>('month');
  // The month is kept in the yearly view too, so that switching back returns to it.
  const [month, setMonth] = useState(route.params.month);
  const period = { unit, startDate: getPeriodRange(month, unit).startDate };
  const query = useScreenQuery({
    key: ['statistics', period],
    tables: TOTALS_TABLES,
    load: (reader) => loadStatistics(reader, period),
    keepsPreviousData: true,
  });

  function openBucket(startDate: IsoDate): void {
    if (unit === 'month') return navigation.navigate('DailyReport', { date: startDate });
    setUnit('month');
    setMonth(startDate);
  }

  function renderStatistics(statistics: Statistics): ReactNode {
    const { totals } = statistics;
    if (!hasRecords(totals)) {
      return (
        <EmptyState
          icon="stats-chart-outline"
          title={t('statistics.empty')}
          hint={t('statistics.emptyHint')}
        />
      );
    }
    return (
      <>
        <PeriodTotalsCard statistics={statistics} />
        {totals.entryCount > 0 && (
          <MoneyChart
            key={`${statistics.period.unit} ${statistics.period.startDate}`}
            statistics={statistics}
            onOpenBucket={openBucket}
          />
        )}
        {totals.distanceKm > 0 && <DistanceChart statistics={statistics} />}
        {totals.expenseCents > 0 && <ExpensePieChart statistics={statistics} />}
      </>
    );
  }

  return (
    <Screen header={<StackHeader title={t('statistics.title')} />}>
      <RestoreBanner />
      <SegmentedControl
        label={t('statistics.period')}
        values={PERIOD_UNITS}
        selectedValue={unit}
        getValueLabel={(value) => t(`statistics.units.${value}`)}
        onChange={setUnit}
      />
      <PeriodSwitcher {...period} shownPeriod={query.data?.period} onChange={setMonth} />
      <QueryView query={query}>{renderStatistics}</QueryView>
    </Screen>
  );
}
