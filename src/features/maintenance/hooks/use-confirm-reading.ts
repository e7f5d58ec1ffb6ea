import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmDialog';
import { useDatabase } from '@/db/database-context';
import { useFormatter } from '@/i18n/formatter-context';
import { getLocalDate } from '@/lib/dates';

import { findReadingConflict, type Reading } from '../odometer';

/** Returns a function that resolves with true if a reading is plausible or the driver confirms it. */
export function useConfirmReading(): (reading: Reading) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatDate, formatWholeDistance } = useFormatter();
  const database = useDatabase();
  const confirm = useConfirm();

  return async (reading) => {
    const conflict = await database.read((reader) => findReadingConflict(reader, reading));
    if (!conflict) return true;
    const choice = await confirm({
      icon: 'speedometer-outline',
      title: t('odometer.queryTitle', { distance: formatWholeDistance(reading.odometerKm) }),
      message: t(`odometer.conflicts.${conflict.kind}`, {
        distance: formatWholeDistance(conflict.otherReading.odometerKm),
        date: formatDate(getLocalDate(conflict.otherReading.odometerReadAt), 'medium'),
      }),
      choices: [{ value: true, label: t('odometer.saveAnyway') }],
      cancelLabel: t('odometer.correctIt'),
    });
    return choice === true;
  };
}
