import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/i18n/formatter-context';
import { getDayOfMonth, type IsoDate } from '@/lib/dates';
import { useTheme } from '@/theme/theme-context';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import type { ResolvedDay } from '../schedule';
import { getShiftStyle } from '../shift-styles';

const ICON_SIZE = 14;
const DOT_SIZE = 5;

interface DayCellProps extends Omit<ResolvedDay, 'cycleType'> {
  isToday: boolean;
  hasRecords?: boolean;
  /** Without it, the cell is a compact preview that cannot be pressed. */
  onPress?: (date: IsoDate) => void;
}

export const DayCell = memo(function DayCell(props: DayCellProps): ReactNode {
  const { date, type, isManual, isToday, hasRecords, onPress } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const { icon, color, fill } = getShiftStyle(type);

  const labelParts = [
    formatDate(date, 'weekdayDate'),
    isToday && t('schedule.cell.today'),
    type === null ? t('schedule.cell.noShift') : t(`schedule.shiftNames.${type}`),
    isManual && t('schedule.cell.manual'),
    hasRecords && t('schedule.cell.hasRecords'),
  ];
  const label = labelParts.filter(Boolean).join(', ');
  const restingBorderColor = type === null ? colors.border : colors[fill];
  const cellStyle = [
    styles.cell,
    {
      backgroundColor: type === null ? colors.background : colors[fill],
      borderColor: isToday ? colors.accent : restingBorderColor,
      borderWidth: isToday ? 2 : 1,
    },
  ];
  const content = (
    <>
      <AppText variant={onPress ? 'label' : 'smallLabel'} maxFontSizeMultiplier={1.5}>
        {getDayOfMonth(date)}
      </AppText>
      <View style={styles.icon}>
        {type !== null && <Icon name={icon} color={color} size={ICON_SIZE} />}
      </View>
      {isManual && <View style={[styles.manualMark, { borderColor: colors[color] }]} />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label} style={[cellStyle, styles.previewCell]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={() => onPress(date)} style={cellStyle}>
      {content}
      <View style={[styles.dot, hasRecords && { backgroundColor: colors.income }]} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
  previewCell: { minHeight: SIZES.touchTarget },
  icon: { minHeight: SIZES.smallIcon, justifyContent: 'center' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, marginTop: SPACING.xxs, borderRadius: RADII.pill },
  // A corner bracket.
  manualMark: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    width: SPACING.sm,
    height: SPACING.sm,
    borderTopWidth: 2,
    borderRightWidth: 2,
    borderTopRightRadius: DOT_SIZE,
  },
});
