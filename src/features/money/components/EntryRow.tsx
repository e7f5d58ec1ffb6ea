import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { joinDetails } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/formatter-context';

import { getCategoryIcon, getCategoryLabel, KIND_COLORS } from '../categories';
import type { EntryListItem } from '../entry-repository';
import { getSignedCents } from '../money-month';

export function EntryRow({ entry }: { entry: EntryListItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatSignedMoney } = useFormatter();
  return (
    <ListRow
      icon={getCategoryIcon(entry.category)}
      iconColor={KIND_COLORS[entry.kind]}
      title={getCategoryLabel(entry.category)}
      subtitle={joinDetails(
        entry.tripDestination,
        entry.memo,
        t(`money.paymentMethods.${entry.paymentMethod}`),
      )}
      value={formatSignedMoney(getSignedCents(entry))}
      valueColor={entry.kind === 'earning' ? 'income' : 'text'}
      onPress={() => navigation.navigate('EntryForm', { entryId: entry.id })}
    />
  );
}
