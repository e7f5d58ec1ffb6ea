import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { FitText } from '@/components/ui/FitText';
import { hasRecords, type Totals } from '@/features/totals/totals';
import { useFormatter } from '@/i18n/formatter-context';
import { splitIntoChunks } from '@/lib/collections';
import { getWeekRange, type IsoDate, listDates } from '@/lib/dates';
import { useToday } from '@/services/time-hooks';
import { SPACING } from '@/theme/tokens';

import type { ResolvedDay } from '../schedule';
import { DayCell } from './DayCell';

const DAYS_PER_WEEK = 7;

interface DayGridProps {
  /** Consecutive dates. */
  days: (ResolvedDay & { totals?: Totals })[];
  onPressDay?: (date: IsoDate) => void;
  style?: StyleProp<ViewStyle>;
}

/** Lays days out in weeks that start on the locale's first weekday. */
export function DayGrid({ days, onPressDay, style }: DayGridProps): ReactNode {
  const { formatDate, locale } = useFormatter();
  const today = useToday();
  const [firstDay] = days;
  const lastDay = days.at(-1);
  if (!firstDay || !lastDay) return null;

  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const gridDates = listDates({
    startDate: getWeekRange(firstDay.date, locale.firstWeekday).startDate,
    endDate: getWeekRange(lastDay.date, locale.firstWeekday).endDate,
  });

  function renderCell(date: IsoDate): ReactNode {
    const day = daysByDate.get(date);
    if (!day) return null;
    return (
      <DayCell
        date={date}
        type={day.type}
        isManual={day.isManual}
        isToday={date === today}
        hasRecords={day.totals && hasRecords(day.totals)}
        onPress={onPressDay}
      />
    );
  }

  // Index keys let a month change reuse the mounted cells.
  return (
    <View style={[styles.grid, style]}>
      <View aria-hidden style={styles.row}>
        {gridDates.slice(0, DAYS_PER_WEEK).map((date, index) => (
          <View key={index} style={styles.slot}>
            <FitText variant="caption" color="muted" isCentered>
              {formatDate(date, 'weekdayShort')}
            </FitText>
          </View>
        ))}
      </View>
      {splitIntoChunks(gridDates, DAYS_PER_WEEK).map((weekDates, weekIndex) => (
        <View key={weekIndex} style={[styles.row, styles.week]}>
          {weekDates.map((date, index) => (
            <View key={index} style={styles.slot}>
              {renderCell(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.xs },
  week: { flexGrow: 1 },
  slot: { flex: 1 },
});
