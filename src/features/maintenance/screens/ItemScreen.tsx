import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/headers';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { HintCard, Section } from '@/components/ui/Section';
import { QueryView } from '@/components/ui/states';
import { useScreenQuery } from '@/db/query-hooks';
import { joinDetails } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/formatter-context';
import type { ScreenProps } from '@/navigation/routes';

import { ItemCard } from '../components/ItemCard';
import { describeInterval } from '../due-text';
import { loadMaintenanceOverview, MAINTENANCE_TABLES } from '../maintenance-overview';
import { loadServiceRecords } from '../maintenance-repository';

/** One maintenance item with its history. */
export function ItemScreen({ navigation, route }: ScreenProps<'MaintenanceItem'>): ReactNode {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const query = useScreenQuery({
    key: ['maintenance-item', itemId],
    tables: [...MAINTENANCE_TABLES, 'entry'],
    load: async (reader) => {
      const { itemStatuses } = await loadMaintenanceOverview(reader);
      const status = itemStatuses.find(({ item }) => item.id === itemId);
      return status ? { ...status, records: await loadServiceRecords(reader, itemId) } : null;
    },
  });

  const shouldClose = useIsFocused() && query.data === null;
  useEffect(() => {
    // The item was deleted, in its form or on another phone.
    if (shouldClose) navigation.goBack();
  }, [navigation, shouldClose]);

  return (
    <Screen
      header={
        <StackHeader title={query.data?.item.name ?? ''}>
          <IconButton
            icon="create-outline"
            color="accent"
            label={t('maintenance.editItem')}
            onPress={() => navigation.navigate('MaintenanceItemForm', { itemId })}
          />
        </StackHeader>
      }
      footer={
        <ScreenFooter>
          <Button
            label={t('maintenance.addRecord')}
            icon="add"
            onPress={() => navigation.navigate('ServiceRecordForm', { itemId })}
          />
        </ScreenFooter>
      }
    >
      <QueryView query={query}>
        {(data) =>
          data && (
            <>
              <ItemCard item={data.item} dueStatus={data.dueStatus} />
              <Section
                title={t('maintenance.history')}
                trailing={data.dueStatus && describeInterval(data.item, formatter)}
              >
                {data.records.length === 0 && (
                  <HintCard icon="time-outline" hint={t('maintenance.noHistoryHint')} />
                )}
                <ListCard>
                  {data.records.map((record) => (
                    <ListRow
                      key={record.id}
                      icon="checkmark"
                      iconColor="income"
                      title={formatter.formatDate(record.date, 'medium')}
                      subtitle={joinDetails(
                        formatter.formatWholeDistance(record.odometerKm),
                        record.memo,
                      )}
                      value={
                        record.costCents > 0 ? formatter.formatMoney(record.costCents) : undefined
                      }
                      onPress={() =>
                        navigation.navigate('ServiceRecordForm', { recordId: record.id })
                      }
                    />
                  ))}
                </ListCard>
              </Section>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
