import { useTranslation } from 'react-i18next';

import { useConfirmLinkedDeletion } from '@/components/ui/deletion-dialogs';
import { useDatabase } from '@/db/database-context';
import { useFormatter } from '@/i18n/formatter-context';

import { deleteTrip, type TripDetails } from '../trip-repository';

/** Returns a function that asks, deletes the trip, and resolves with whether it did. */
export function useDeleteTrip(): (trip: TripDetails) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const database = useDatabase();
  const confirmDeletion = useConfirmLinkedDeletion();

  return async ({ id, earning }) => {
    const choice = await confirmDeletion(
      t('cargo.deleteTitle'),
      earning && {
        question: t('cargo.deleteEarningQuestion', { amount: formatMoney(earning.amountCents) }),
        deleteLabel: t('cargo.deleteBoth'),
        keepLabel: t('cargo.deleteTripOnly'),
      },
    );
    if (choice === null) return false;
    await database.write((transaction) =>
      deleteTrip(transaction, id, { keepsEarning: choice === 'keepLinked' }),
    );
    return true;
  };
}
