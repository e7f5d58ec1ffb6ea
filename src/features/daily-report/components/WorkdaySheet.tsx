import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';

import type { DailyReport } from '../daily-report';
import { WorkdayList } from './WorkdayList';

export function WorkdaySheet({
  report,
  onClose,
}: {
  report: DailyReport;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BottomSheet
      title={t('totals.workingTime')}
      subtitle={t('report.editWorkdaysHint')}
      onClose={onClose}
    >
      <WorkdayList workdays={report.workdays} onOpen={onClose} />
      <Button
        label={t('workday.add')}
        variant="accent"
        icon="add"
        onPress={() => {
          onClose();
          navigation.navigate('WorkdayForm', { date: report.date });
        }}
      />
    </BottomSheet>
  );
}
