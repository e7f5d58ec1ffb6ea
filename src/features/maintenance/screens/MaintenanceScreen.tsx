import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, QueryView } from '@/components/ui/states';
import { useDatabaseMutation } from '@/db/query-hooks';
import { RestoreBanner } from '@/features/sync/components/RestoreBanner';
import { joinDetails } from '@/i18n/formatter';

import { ItemCard } from '../components/ItemCard';
import { OdometerCard } from '../components/OdometerCard';
import { useMaintenanceOverview } from '../hooks/use-maintenance-overview';
import type { MaintenanceOverview } from '../maintenance-overview';
import { addRecommendedItems } from '../maintenance-repository';
import { listMissingRecommendedItems } from '../recommended-items';

export function MaintenanceScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useMaintenanceOverview();
  const { mutate: addRecommended } = useDatabaseMutation(addRecommendedItems);
  const vehicle = query.data?.vehicle;
  const hasItems = query.isSuccess && query.data.itemStatuses.length > 0;
  const addItem = (): void => navigation.navigate('MaintenanceItemForm', {});

  function renderOverview({ odometer, itemStatuses }: MaintenanceOverview): ReactNode {
    if (!hasItems) {
      return (
        <EmptyState
          icon="construct-outline"
          title={t('maintenance.emptyTitle')}
          hint={t('maintenance.emptyHint')}
        >
          <Button label={t('maintenance.recommendedSchedule')} onPress={() => addRecommended()} />
          <Button label={t('maintenance.addItem')} variant="secondary" onPress={addItem} />
        </EmptyState>
      );
    }
    const missingItems = listMissingRecommendedItems(itemStatuses.map(({ item }) => item));
    return (
      <>
        <OdometerCard odometer={odometer} />
        {itemStatuses.map((status) => (
          <ItemCard
            key={status.item.id}
            {...status}
            onPress={() => navigation.navigate('MaintenanceItem', { itemId: status.item.id })}
          />
        ))}
        {missingItems.length > 0 && (
          <Button
            label={t('maintenance.recommendedSchedule')}
            variant="accent"
            icon="add"
            onPress={() => addRecommended()}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('tabs.Maintenance')}
          subtitle={
            vehicle && (joinDetails(vehicle.name, vehicle.plate) || t('maintenance.noVehicle'))
          }
        >
          {hasItems && (
            <IconButton icon="add" label={t('maintenance.addItem')} isOutlined onPress={addItem} />
          )}
        </TabHeader>
      }
      floatingAction={
        hasItems
          ? {
              label: t('maintenance.addRecord'),
              onPress: () => navigation.navigate('ServiceRecordForm', {}),
            }
          : undefined
      }
    >
      <RestoreBanner />
      <QueryView query={query}>{renderOverview}</QueryView>
    </Screen>
  );
}
