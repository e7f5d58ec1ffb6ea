import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TabHeader } from '@/components/ui/headers';
import { PeriodSwitcher, useSelectedMonth } from '@/components/ui/PeriodSwitcher';
import { Screen } from '@/components/ui/Screen';
import { QueryView } from '@/components/ui/states';
import { StatRow } from '@/components/ui/StatRow';
import { useScreenQuery } from '@/db/query-hooks';
import { SHIFT_TYPES } from '@/db/schema';
import { getTotalsStats } from '@/features/totals/stats';
import { joinDetails } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/formatter-context';
import { addToDate, type IsoDate } from '@/lib/dates';
import { SPACING } from '@/theme/tokens';

import { CALENDAR_TABLES, type CalendarMonth, loadCalendarMonth } from '../calendar-month';
import { DayGrid } from '../components/DayGrid';
import { DaySheet } from '../components/DaySheet';
import { FillModeBar } from '../components/FillModeBar';
import { ShiftTypePicker } from '../components/ShiftTypePicker';
import { useFillMode } from '../hooks/use-fill-mode';

const SWIPE_DISTANCE = 56;

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const [month, setMonth] = useSelectedMonth();
  const [openDate, setOpenDate] = useState<IsoDate | null>(null);
  const fillMode = useFillMode();
  const { fillType } = fillMode;
  const query = useScreenQuery({
    key: ['calendar', month],
    tables: CALENDAR_TABLES,
    load: (reader) => loadCalendarMonth(reader, month),
    keepsPreviousData: true,
  });
  const openDay = query.data?.days.find((day) => day.date === openDate);
  const openCycleEditor = (): void => navigation.navigate('CycleEditor');

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-SPACING.xl, SPACING.xl])
    .failOffsetY([-SPACING.xl, SPACING.xl])
    .runOnJS(true)
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) < SWIPE_DISTANCE) return;
      setMonth(addToDate(month, { months: -Math.sign(translationX) }));
    });

  function describeShiftCounts({ days }: CalendarMonth): string {
    const counts = SHIFT_TYPES.map((type) => {
      const dayCount = days.filter((day) => day.type === type).length;
      return dayCount > 0 && t(`schedule.counts.${type}`, { dayCount });
    });
    return joinDetails(...counts) || t('schedule.noShifts');
  }

  function renderMonth({ days, totals, hasSchedule }: CalendarMonth): ReactNode {
    const stats = getTotalsStats(totals, formatter);
    return (
      <>
        <GestureDetector gesture={swipeGesture} touchAction="pan-y">
          <View collapsable={false} style={styles.fill}>
            <DayGrid
              days={days}
              onPressDay={fillType ? fillMode.fillDate : setOpenDate}
              style={styles.fill}
            />
          </View>
        </GestureDetector>
        <Card style={styles.pickerCard}>
          <AppText variant="caption" color="muted">
            {t('schedule.fillHint')}
          </AppText>
          <ShiftTypePicker
            label={t('schedule.fillWith')}
            selectedType={fillType}
            onPick={(type) =>
              type === fillType ? fillMode.exitMode() : fillMode.setFillType(type)
            }
          />
        </Card>
        {fillType === null && !hasSchedule && (
          <Banner
            tone="info"
            icon="repeat"
            message={t('schedule.noCycleHint')}
            actions={[{ label: t('schedule.setUpCycle'), onPress: openCycleEditor }]}
          />
        )}
        {fillType === null && (hasSchedule || totals.workedDayCount > 0) && (
          <Card>
            <StatRow stats={[stats.daysWorked, stats.workingTime, stats.distance]} />
          </Card>
        )}
      </>
    );
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('tabs.Calendar')}
          subtitle={query.data && describeShiftCounts(query.data)}
        >
          <Button
            label={t('schedule.cycle')}
            icon="repeat"
            variant="accent"
            isCompact
            onPress={openCycleEditor}
          />
        </TabHeader>
      }
      footer={fillType && <FillModeBar type={fillType} fillMode={fillMode} />}
    >
      <PeriodSwitcher unit="month" startDate={month} shownPeriod={query.data} onChange={setMonth} />
      <QueryView query={query}>{renderMonth}</QueryView>
      {openDay && <DaySheet key={openDay.date} day={openDay} onClose={() => setOpenDate(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  pickerCard: { padding: SPACING.md, gap: SPACING.sm },
});
