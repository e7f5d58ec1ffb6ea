import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Polyline, Text } from 'react-native-svg';

import { useFormatter } from '@/i18n/formatter-context';
import type { RouteDrawing } from '@/services/route-map';
import { useTheme } from '@/theme/theme-context';
import { FONTS, SPACING, TEXT_STYLES } from '@/theme/tokens';

import { computeRouteLayout } from '../route-layout';
import { MarkerShape } from './MarkerShape';

const CELL_SIZE = 30;

/** Draws the route on a plain grid with a scale bar. It needs no tiles and no network. */
export function GridRouteMap(drawing: RouteDrawing): ReactNode {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {size !== null && size.width > 0 && <GridDrawing drawing={drawing} {...size} />}
    </View>
  );
}

function GridDrawing(props: { drawing: RouteDrawing; width: number; height: number }): ReactNode {
  const { drawing, width, height } = props;
  const { colors } = useTheme();
  const { distanceUnit } = useFormatter();
  const { lines, markers, scaleBar } = computeRouteLayout(drawing, { width, height }, distanceUnit);
  const barEnd = { x: width - SPACING.lg, y: height - SPACING.md };

  return (
    <Svg width={width} height={height}>
      <Path d={buildGridPath(width, height)} stroke={colors.border} strokeOpacity={0.6} />
      <G fill="none" stroke={colors.accent} strokeLinecap="round" strokeLinejoin="round">
        {lines.map(({ points, isEstimated }, index) =>
          isEstimated ? (
            <Polyline key={index} points={points} strokeWidth={3} strokeDasharray="2 7" />
          ) : (
            <G key={index}>
              <Polyline points={points} strokeWidth={11} strokeOpacity={0.16} />
              <Polyline points={points} strokeWidth={4} />
            </G>
          ),
        )}
      </G>
      {markers.map((marker, index) => (
        <MarkerShape key={index} {...marker} />
      ))}
      <Path
        d={`M${barEnd.x} ${barEnd.y - 4}v4h${-scaleBar.width}v-4`}
        fill="none"
        stroke={colors.muted}
        strokeWidth={1.5}
      />
      <Text
        x={barEnd.x - scaleBar.width / 2}
        y={barEnd.y - 6}
        textAnchor="middle"
        fill={colors.muted}
        fontFamily={FONTS.semibold}
        fontSize={TEXT_STYLES.micro.fontSize}
      >
        {scaleBar.label}
      </Text>
    </Svg>
  );
}

function buildGridPath(width: number, height: number): string {
  let path = '';
  for (let x = CELL_SIZE; x < width; x += CELL_SIZE) path += `M${x} 0V${height}`;
  for (let y = CELL_SIZE; y < height; y += CELL_SIZE) path += `M0 ${y}H${width}`;
  return path;
}
