import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme-context';

export function LegendMark({ color }: { color: ColorName }): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.mark, { backgroundColor: colors[color] }]} />;
}

const MARK_SIZE = 9;

const styles = StyleSheet.create({
  mark: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: MARK_SIZE / 3 },
});
