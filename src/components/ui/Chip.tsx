import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme-context';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio button. */
  isSelected?: boolean;
  trailingIcon?: IconName;
  accessibleName?: string;
}

export function Chip(props: ChipProps): ReactNode {
  const { label, isSelected, trailingIcon } = props;
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onPrimary' : 'text';
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.inset, borderColor: colors.border };
  return (
    <Touchable
      onPress={props.onPress}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={props.accessibleName}
      style={[styles.chip, colorStyle]}
    >
      <AppText variant="smallLabel" color={contentColor} numberOfLines={1} style={styles.chipLabel}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={contentColor} size={SIZES.smallIcon} />}
    </Touchable>
  );
}

/** One line of chips that scrolls past the screen's gutters. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const BADGE_FILLS = { accent: 'inset', warning: 'warningFill', expense: 'errorFill' } as const;

interface BadgeProps {
  label: string;
  color: keyof typeof BADGE_FILLS;
  icon?: IconName;
}

export function Badge({ label, color, icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[BADGE_FILLS[color]] }]}>
      {icon && <Icon name={icon} color={color} size={SIZES.smallIcon} />}
      <AppText variant="smallLabel" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const MAX_CHIP_WIDTH = 280;

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: MAX_CHIP_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  chipLabel: { flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.pill,
  },
});
