import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, type ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme-context';
import { RADII, SIZES } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, color = 'text', size = SIZES.icon }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

/** An icon on a tinted rounded square whose side is `size`. */
export function IconTile({ name, color = 'accent', size = SIZES.tile }: IconProps): ReactNode {
  const { colors } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: (RADII.tile * size) / SIZES.tile,
    backgroundColor: applyOpacity(colors[color], 0.14),
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={name} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
