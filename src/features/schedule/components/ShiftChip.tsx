import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/theme/theme-context';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import type { CalendarDay } from '../calendar-month';
import { getShiftStyle } from '../shift-styles';
import { DaySheet } from './DaySheet';

const COMPACT_INSET = 6;

/** Shows a day's shift, and opens the picker that sets it. */
export function ShiftChip({
  day,
  isCompact,
}: {
  day: CalendarDay;
  isCompact?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { icon, color, fill } = getShiftStyle(day.type);
  const label = day.type === null ? t('schedule.setShift') : t(`schedule.types.${day.type}`);
  return (
    <>
      <Touchable
        aria-label={day.type === null ? label : t('schedule.shiftIs', { type: label })}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.target, isCompact && styles.compactTarget]}
      >
        <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
          {day.type !== null && <Icon name={icon} color={color} size={SIZES.smallIcon} />}
          <AppText
            variant={isCompact ? 'smallLabel' : 'label'}
            color={color}
            maxFontSizeMultiplier={1.5}
          >
            {label}
          </AppText>
          <Icon name="chevron-down" color={color} size={SIZES.smallIcon} />
        </View>
      </Touchable>
      {isSheetOpen && <DaySheet day={day} isPickerOnly onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, borderRadius: RADII.pill },
  compactTarget: { paddingVertical: COMPACT_INSET, marginVertical: -COMPACT_INSET },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + SPACING.xxs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
});
