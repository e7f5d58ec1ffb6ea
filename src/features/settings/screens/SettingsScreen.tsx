import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/headers';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { GroupLabel } from '@/components/ui/Section';
import { QueryView } from '@/components/ui/states';
import { useScreenQuery } from '@/db/query-hooks';
import { useUser } from '@/features/auth/session-context';
import { loadVehicleDetails, ODOMETER_TABLES } from '@/features/maintenance/odometer';
import { RestoreBanner } from '@/features/sync/components/RestoreBanner';
import { useRestoredRecordCount } from '@/features/sync/hooks/use-restore-progress';
import { joinDetails } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/formatter-context';
import { getLocalDate } from '@/lib/dates';
import type { ScreenProps } from '@/navigation/routes';

import { AccountActions } from '../components/AccountActions';
import { PreferenceRows } from '../components/PreferenceRows';
import { RejectedRecords } from '../components/RejectedRecords';
import { SyncRow } from '../components/SyncRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatWholeDistance } = useFormatter();
  const user = useUser();
  const isRestoring = useRestoredRecordCount() !== null;
  const query = useScreenQuery({
    key: ['vehicle'],
    tables: ODOMETER_TABLES,
    load: loadVehicleDetails,
  });
  const memberSince = formatDate(getLocalDate(Date.parse(user.createdAt)), 'monthYear');

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <RestoreBanner />
      <ListCard>
        <ListRow
          icon="person-outline"
          title={user.email}
          subtitle={t('settings.memberSince', { date: memberSince })}
        />
        <SyncRow />
      </ListCard>
      <RejectedRecords />
      {!isRestoring && (
        <>
          <GroupLabel title={t('settings.vehicle')} />
          <QueryView query={query}>
            {({ vehicle, odometer }) => (
              <ListCard>
                <ListRow
                  icon="bus-outline"
                  title={vehicle.name || t('settings.yourVehicle')}
                  subtitle={
                    joinDetails(
                      vehicle.plate,
                      odometer && formatWholeDistance(odometer.odometerKm),
                    ) || t('settings.vehicleHint')
                  }
                  onPress={() => navigation.navigate('VehicleForm')}
                />
              </ListCard>
            )}
          </QueryView>
        </>
      )}
      <GroupLabel title={t('settings.preferences')} />
      <PreferenceRows isRestoring={isRestoring} />
      <GroupLabel title={t('settings.yourData')} />
      <AccountActions />
    </Screen>
  );
}
