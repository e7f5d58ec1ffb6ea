import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button, TextButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StatRow } from '@/components/ui/StatRow';
import { useDatabaseMutation } from '@/db/query-hooks';
import type { ShiftType } from '@/db/schema';
import { getTotalsStats } from '@/features/totals/stats';
import { hasRecords } from '@/features/totals/totals';
import { useFormatter } from '@/i18n/formatter-context';
import { useToday } from '@/services/time-hooks';

import type { CalendarDay } from '../calendar-month';
import { assignShift } from '../schedule-repository';
import { ShiftTypePicker } from './ShiftTypePicker';

interface DaySheetProps {
  day: CalendarDay;
  /** Omits the totals and the report link, where the screen behind already shows that day. */
  isPickerOnly?: boolean;
  onClose: () => void;
}

/** Sets one day's shift with a single tap. */
export function DaySheet({ day, isPickerOnly, onClose }: DaySheetProps): ReactNode {
  const { date, cycleType, isManual, totals } = day;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const { mutate } = useDatabaseMutation(assignShift);
  const stats = getTotalsStats(totals, formatter);

  function setType(type: ShiftType | null): void {
    mutate({ date, type });
    onClose();
  }

  function describeSource(): string {
    if (cycleType === null)
      return isManual ? t('schedule.source.manual') : t('schedule.source.none');
    if (!isManual) return t('schedule.source.cycle');
    return t('schedule.source.manualOverCycle', { type: t(`schedule.types.${cycleType}`) });
  }

  const resetLabel = cycleType === null ? t('common.clear') : t('schedule.useCycle');
  return (
    <BottomSheet
      title={formatter.formatDayTitle(date, today)}
      subtitle={describeSource()}
      action={isManual && <TextButton label={resetLabel} onPress={() => setType(null)} />}
      onClose={onClose}
    >
      <ShiftTypePicker
        label={t('schedule.shift')}
        selectedType={day.type}
        isLarge
        onPick={setType}
      />
      {!isPickerOnly && hasRecords(totals) && (
        <Card tone="inset">
          <StatRow stats={[stats.net, stats.distance, stats.workingTime]} />
        </Card>
      )}
      {!isPickerOnly && (
        <Button
          label={t('schedule.openReport')}
          icon="document-text-outline"
          onPress={() => {
            onClose();
            navigation.navigate('DailyReport', { date });
          }}
        />
      )}
    </BottomSheet>
  );
}
