import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SearchBox } from '@/components/form/SearchBox';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { TabHeader } from '@/components/ui/headers';
import { Column, Row } from '@/components/ui/layout';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { LIST_CONTENT_STYLE, Screen } from '@/components/ui/Screen';
import { GroupLabel } from '@/components/ui/Section';
import { EmptyState } from '@/components/ui/states';
import { useScreenQuery } from '@/db/query-hooks';
import type { CargoTrip } from '@/db/schema';
import { RestoreBanner } from '@/features/sync/components/RestoreBanner';
import { loadTotals } from '@/features/totals/totals-repository';
import { useFormatter } from '@/i18n/formatter-context';
import { getPeriodRange } from '@/lib/dates';
import { useToday } from '@/services/time-hooks';
import { SPACING } from '@/theme/tokens';

import { TripCard } from '../components/TripCard';
import { useTripPages } from '../hooks/use-trip-pages';
import { hasTrips, loadOwedCents, TRIP_TABLES } from '../trip-queries';

export function CargoLogScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney, formatRelativeDate } = useFormatter();
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const [isUnpaidOnly, setIsUnpaidOnly] = useState(false);
  const tripQuery = useTripPages({ searchText, isUnpaidOnly });
  const { data: summary } = useScreenQuery({
    key: ['cargo-summary', today],
    tables: TRIP_TABLES,
    load: async (reader) => ({
      hasTrips: await hasTrips(reader),
      owedCents: await loadOwedCents(reader),
      monthTripCount: (await loadTotals(reader, getPeriodRange(today, 'month'))).tripCount,
    }),
    keepsPreviousData: true,
  });

  const addTrip = (): void => navigation.navigate('CargoForm', {});
  const subtitle =
    summary &&
    t('cargo.tripCount', { count: summary.monthTripCount, month: formatDate(today, 'month') });
  const header = <TabHeader title={t('tabs.Cargo')} subtitle={subtitle} />;

  if (summary?.hasTrips === false) {
    return (
      <Screen header={header}>
        <RestoreBanner />
        <EmptyState icon="cube-outline" title={t('cargo.emptyTitle')} hint={t('cargo.emptyHint')}>
          <Button label={t('cargo.add')} icon="add" onPress={addTrip} />
        </EmptyState>
      </Screen>
    );
  }

  const filters = summary && (
    <Column gap="sm">
      <RestoreBanner />
      <SearchBox label={t('cargo.search')} value={searchText} onChange={setSearchText} />
      <Row wraps role="radiogroup" aria-label={t('cargo.filter')}>
        <Chip
          label={t('cargo.all')}
          isSelected={!isUnpaidOnly}
          onPress={() => setIsUnpaidOnly(false)}
        />
        <Chip
          label={t('cargo.unpaidFilter', { amount: formatMoney(summary.owedCents) })}
          isSelected={isUnpaidOnly}
          onPress={() => setIsUnpaidOnly(true)}
        />
      </Row>
    </Column>
  );
  const noResults =
    searchText.trim() === '' ? (
      isUnpaidOnly && (
        <EmptyState
          icon="checkmark-done"
          iconColor="income"
          title={t('cargo.nothingOwedTitle')}
          hint={t('cargo.nothingOwedHint')}
        />
      )
    ) : (
      <EmptyState icon="search" title={t('cargo.noMatchTitle')} hint={t('cargo.noMatchHint')} />
    );

  function renderTrip(trip: CargoTrip, previousTrip: CargoTrip | undefined): ReactNode {
    return (
      <Column gap="sm" style={styles.row}>
        {trip.date !== previousTrip?.date && (
          <GroupLabel title={formatRelativeDate(trip.date, today)} />
        )}
        <TripCard trip={trip} />
      </Column>
    );
  }

  return (
    <QueryScreen query={tripQuery} header={header}>
      {(trips) => (
        <Screen
          hasOwnScrollView
          header={header}
          floatingAction={{
            label: t('common.add'),
            accessibleName: t('cargo.add'),
            onPress: addTrip,
          }}
        >
          <FlashList
            data={trips}
            keyExtractor={(trip) => trip.id}
            renderItem={({ item, index }) => <>{renderTrip(item, trips[index - 1])}</>}
            onEndReached={() => !tripQuery.isFetching && void tripQuery.fetchNextPage()}
            ListHeaderComponent={<>{filters}</>}
            ListEmptyComponent={<>{noResults}</>}
            contentContainerStyle={LIST_CONTENT_STYLE}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.md },
});
