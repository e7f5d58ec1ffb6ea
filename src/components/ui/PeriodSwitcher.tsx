import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/i18n/formatter-context';
import { addToDate, getMonthStart, getPeriodRange, type IsoDate } from '@/lib/dates';
import { useToday } from '@/services/time-hooks';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Badge } from './Chip';
import { Row } from './layout';
import { Touchable } from './Touchable';

interface PeriodSwitcherProps {
  unit: 'month' | 'year';
  /** The first date of the period. */
  startDate: IsoDate;
  /** The period whose data is still on screen while this one loads. The title names it. */
  shownPeriod?: { unit?: 'month' | 'year'; startDate: IsoDate };
  onChange: (startDate: IsoDate) => void;
}

/** Holds a month's first date. While the current month is selected, it follows the calendar. */
export function useSelectedMonth(): [month: IsoDate, setMonth: (month: IsoDate) => void] {
  const currentMonth = getMonthStart(useToday());
  const [otherMonth, setOtherMonth] = useState<IsoDate | null>(null);
  return [
    otherMonth ?? currentMonth,
    (month) => setOtherMonth(month === currentMonth ? null : month),
  ];
}

export function PeriodSwitcher({
  unit,
  startDate,
  shownPeriod,
  onChange,
}: PeriodSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const currentStartDate = getPeriodRange(useToday(), unit).startDate;
  return (
    <Row style={styles.switcher}>
      <IconButton
        icon="chevron-back"
        label={t(`common.previous.${unit}`)}
        onPress={() => onChange(addToDate(startDate, { [unit]: -1 }))}
      />
      <Row fills wraps style={styles.center}>
        <AppText variant="heading" role="heading" aria-live="polite" style={styles.title}>
          {formatDate(
            shownPeriod?.startDate ?? startDate,
            (shownPeriod?.unit ?? unit) === 'month' ? 'monthYear' : 'year',
          )}
        </AppText>
        {startDate !== currentStartDate && (
          <Touchable
            aria-label={t(`common.current.${unit}`)}
            onPress={() => onChange(currentStartDate)}
            style={styles.todayButton}
          >
            <Badge
              label={t('common.today')}
              color="accent"
              icon={startDate > currentStartDate ? 'arrow-undo' : 'arrow-redo'}
            />
          </Touchable>
        )}
      </Row>
      <IconButton
        icon="chevron-forward"
        label={t(`common.next.${unit}`)}
        onPress={() => onChange(addToDate(startDate, { [unit]: 1 }))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  switcher: { marginHorizontal: -SPACING.sm, marginVertical: -SPACING.xs, gap: 0 },
  center: { justifyContent: 'center', rowGap: 0 },
  title: { flexShrink: 1, textAlign: 'center' },
  todayButton: { minHeight: SIZES.touchTarget, justifyContent: 'center', borderRadius: RADII.tile },
});
