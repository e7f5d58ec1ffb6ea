import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { BRAND_COLOR } from '@/theme/colors';
import { useTheme } from '@/theme/theme-context';

const SIZE = 72;

/** Four tally strokes crossed by a road. assets/mark.svg holds the same paths. */
export function AppMark(): ReactNode {
  const { onPrimary } = useTheme().colors;
  return (
    <Svg width={SIZE} height={SIZE} viewBox="0 0 72 72" fill="none" strokeLinecap="round">
      <Rect width={72} height={72} rx={20} fill={BRAND_COLOR} />
      <Path
        d="M21 20v32M31 20v32M41 20v32M51 20v32"
        stroke={onPrimary}
        strokeOpacity={0.55}
        strokeWidth={4.5}
      />
      <Path d="M13 48c24 0 22-24 46-24" stroke={onPrimary} strokeWidth={6} />
    </Svg>
  );
}
