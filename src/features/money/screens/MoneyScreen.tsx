import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { TabHeader } from '@/components/ui/headers';
import { Column } from '@/components/ui/layout';
import { PeriodSwitcher, useSelectedMonth } from '@/components/ui/PeriodSwitcher';
import { LIST_CONTENT_STYLE, Screen } from '@/components/ui/Screen';
import { GroupLabel } from '@/components/ui/Section';
import { EmptyState, QueryView } from '@/components/ui/states';
import { useScreenQuery } from '@/db/query-hooks';
import { RestoreBanner } from '@/features/sync/components/RestoreBanner';
import { useSyncStatus } from '@/features/sync/hooks/use-sync-status';
import { TOTALS_TABLES } from '@/features/totals/totals-repository';
import { useFormatter } from '@/i18n/formatter-context';
import { getMonthStart, type IsoDate } from '@/lib/dates';
import { useToday } from '@/services/time-hooks';
import { SPACING } from '@/theme/tokens';

import { EntryRow } from '../components/EntryRow';
import { MonthSummary } from '../components/MonthSummary';
import {
  type CategoryFilter,
  type EntryDay,
  groupEntriesByDay,
  loadMoneyMonth,
} from '../money-month';

export function MoneyScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [month, setMonth] = useSelectedMonth();
  const [filter, setFilter] = useState<CategoryFilter | null>(null);
  const query = useScreenQuery({
    key: ['money', month],
    tables: TOTALS_TABLES,
    load: (reader) => loadMoneyMonth(reader, month),
    keepsPreviousData: true,
  });
  const entries = query.data?.entries;
  const days = useMemo(() => groupEntriesByDay(entries ?? [], filter), [entries, filter]);

  function addEntry(): void {
    // An entry added while another month is shown starts in that month.
    navigation.navigate('EntryForm', {
      kind: filter?.kind ?? 'expense',
      date: month === getMonthStart(today) ? undefined : month,
    });
  }

  return (
    <Screen
      hasOwnScrollView
      header={<MoneyHeader month={month} />}
      floatingAction={
        query.isSuccess
          ? { label: t('common.add'), accessibleName: t('money.addEntry'), onPress: addEntry }
          : undefined
      }
    >
      <QueryView query={query}>
        {(moneyMonth) => (
          <FlashList
            data={days}
            keyExtractor={(day) => day.date}
            renderItem={({ item }) => <EntryDayGroup day={item} today={today} />}
            contentContainerStyle={LIST_CONTENT_STYLE}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={
              <Column gap="md">
                <RestoreBanner />
                <PeriodSwitcher
                  unit="month"
                  startDate={month}
                  shownPeriod={moneyMonth}
                  onChange={setMonth}
                />
                <MonthSummary month={moneyMonth} filter={filter} onFilterChange={setFilter} />
              </Column>
            }
            ListEmptyComponent={
              <EmptyState
                icon="wallet-outline"
                title={t('money.emptyTitle')}
                hint={filter ? t('money.emptyFilterHint') : t('money.emptyHint')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function MoneyHeader({ month }: { month: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <TabHeader title={t('tabs.Money')} subtitle={useSyncStatus()?.headline}>
      <Button
        label={t('statistics.title')}
        icon="stats-chart"
        variant="accent"
        isCompact
        onPress={() => navigate('Statistics', { month })}
      />
      <IconButton
        icon="share-outline"
        label={t('exporting.title')}
        isOutlined
        onPress={() => navigate('Export', { month })}
      />
    </TabHeader>
  );
}

const EntryDayGroup = memo(function EntryDayGroup({
  day,
  today,
}: {
  day: EntryDay;
  today: IsoDate;
}): ReactNode {
  const { formatDayTitle, formatMoney } = useFormatter();
  return (
    <Column gap="sm" style={styles.day}>
      <GroupLabel title={formatDayTitle(day.date, today)} value={formatMoney(day.sumCents)} />
      <ListCard>
        {day.entries.map((entry, index) => (
          // FlashList recycles this group, and index keys let it reuse the rows too.
          <EntryRow key={index} entry={entry} />
        ))}
      </ListCard>
    </Column>
  );
});

const styles = StyleSheet.create({
  day: { paddingTop: SPACING.md },
});
