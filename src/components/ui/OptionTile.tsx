import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme-context';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import { FitText } from './FitText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface OptionTileProps {
  label: string;
  icon: IconName;
  color: ColorName;
  fill: ColorName;
  border: ColorName;
  /** Makes the tile a radio button. */
  isSelected?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An icon above a label. The tiles of a row share its width equally. */
export function OptionTile({
  label,
  icon,
  color,
  fill,
  border,
  isSelected,
  onPress,
  style,
}: OptionTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
    >
      <Icon name={icon} color={color} />
      <FitText variant="smallLabel" color={color} isCentered>
        {label}
      </FitText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: SIZES.control + SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    padding: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
});
