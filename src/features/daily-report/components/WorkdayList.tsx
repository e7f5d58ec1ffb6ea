import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { Workday } from '@/db/schema';
import { formatHours, joinDetails } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/formatter-context';

interface WorkdayListProps {
  workdays: Workday[];
  /** Called before a row opens its form. */
  onOpen?: () => void;
}

export function WorkdayList({ workdays, onOpen }: WorkdayListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatTime, formatTimeRange } = useFormatter();
  return (
    <ListCard>
      {workdays.map(({ id, date, startedAt, endedAt, distanceKm, distanceSource }) => (
        <ListRow
          key={id}
          icon="time-outline"
          title={
            endedAt === null
              ? `${formatTime(startedAt)} – ${t('workday.now')}`
              : formatTimeRange(startedAt, endedAt, date)
          }
          subtitle={joinDetails(
            endedAt !== null && formatHours(endedAt - startedAt),
            formatDistance(distanceKm),
            distanceSource === 'manual' && t('workday.distanceSources.manual'),
          )}
          onPress={() => {
            onOpen?.();
            navigation.navigate('WorkdayForm', { workdayId: id });
          }}
        />
      ))}
    </ListCard>
  );
}
