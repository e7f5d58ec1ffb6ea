import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/theme/theme-context';
import { SPACING } from '@/theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of the parent row or column. */
  fills?: boolean;
}

export function Row({
  gap = 'sm',
  fills,
  wraps,
  style,
  ...viewProps
}: StackProps & { wraps?: boolean }): ReactNode {
  return (
    <View
      {...viewProps}
      style={[styles.row, { gap: SPACING[gap] }, fills && styles.fill, wraps && styles.wrap, style]}
    />
  );
}

export function Column({ gap, fills, style, ...viewProps }: StackProps): ReactNode {
  return (
    <View {...viewProps} style={[gap && { gap: SPACING[gap] }, fills && styles.fill, style]} />
  );
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1 },
});
