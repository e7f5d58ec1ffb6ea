import type { ReactNode } from 'react';
import { Circle, G, Text } from 'react-native-svg';

import type { PlanePoint } from '@/lib/geo';
import type { RouteMarker } from '@/services/route-map';
import { useTheme } from '@/theme/theme-context';
import { FONTS, TEXT_STYLES } from '@/theme/tokens';

export const MARKER_SIZE = 36;

/** A route marker as SVG elements centred on `x` and `y`. */
export function MarkerShape({ kind, label, x, y }: RouteMarker & PlanePoint): ReactNode {
  const { colors } = useTheme();
  const center = { cx: x, cy: y };
  if (kind === 'start') {
    return (
      <Circle {...center} r={7.5} fill={colors.income} stroke={colors.inset} strokeWidth={3} />
    );
  }
  if (kind === 'stop') {
    return (
      <G>
        <Circle {...center} r={11} fill={colors.warning} stroke={colors.inset} strokeWidth={2} />
        <Text
          x={x}
          y={y + 4}
          textAnchor="middle"
          fill={colors.surface}
          fontFamily={FONTS.bold}
          fontSize={TEXT_STYLES.micro.fontSize}
        >
          {label}
        </Text>
      </G>
    );
  }
  return (
    <G>
      {kind === 'current' && (
        <Circle {...center} r={MARKER_SIZE / 2} fill={colors.accent} opacity={0.22} />
      )}
      <Circle {...center} r={8} fill={colors.primary} stroke={colors.onPrimary} strokeWidth={3} />
    </G>
  );
}
