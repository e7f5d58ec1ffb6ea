import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, type ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme-context';
import { RADII, SPACING } from '@/theme/tokens';

interface ProgressBarProps {
  /** Clamped to the range from 0 to 1. */
  progress: number;
  color?: ColorName;
  /** Omit it when the text beside the bar already states the figure. */
  label?: string;
}

export function ProgressBar({ progress, color = 'accent', label }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.min(1, Math.max(0, progress)) * 100;
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: applyOpacity(colors.muted, 0.2) }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: SPACING.sm, borderRadius: RADII.pill, overflow: 'hidden' },
});
