import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { VictoryAxis, VictoryChart } from 'victory-native';

import { useFormatter } from '@/i18n/formatter-context';
import { useTheme } from '@/theme/theme-context';
import { FONTS, TEXT_STYLES } from '@/theme/tokens';

import { computeValueTicks, formatCompactNumber, listAxisLabels } from '../chart-axes';
import type { Statistics } from '../statistics';

export const CHART_PADDING = { top: 8, right: 4, bottom: 22, left: 40 };

interface ChartFrameProps {
  statistics: Statistics;
  height: number;
  maxValue: number;
  /** What a screen reader says in place of the chart. */
  summary: string;
  /** Returns Victory series whose x values are bucket indexes. */
  renderSeries: (bucketWidth: number) => ReactElement[];
}

/**
 * The axes and grid lines that the bar and line charts share. They are drawn in a plain `Svg`,
 * because Victory's own container would capture the screen's scrolling.
 */
export function ChartFrame({
  statistics,
  height,
  maxValue,
  summary,
  renderSeries,
}: ChartFrameProps): ReactNode {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const [width, setWidth] = useState(0);
  const labels = listAxisLabels(statistics.buckets, statistics.period, formatter);
  const valueTicks = computeValueTicks(maxValue);
  const tickLabels = {
    fill: colors.muted,
    fontFamily: FONTS.medium,
    fontSize: TEXT_STYLES.micro.fontSize,
    letterSpacing: 0,
    padding: 6,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      // A covered screen reports a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {width > 0 && (
        <Svg aria-hidden width={width} height={height}>
          <VictoryChart
            standalone={false}
            width={width}
            height={height}
            padding={CHART_PADDING}
            domain={{ x: [-0.5, labels.length - 0.5], y: [0, valueTicks[2]] }}
          >
            <VictoryAxis
              dependentAxis
              crossAxis={false}
              offsetX={CHART_PADDING.left}
              tickValues={valueTicks}
              tickFormat={(value: number) => formatCompactNumber(value, formatter)}
              style={{ axis: { stroke: 'none' }, grid: { stroke: colors.border }, tickLabels }}
            />
            <VictoryAxis
              crossAxis={false}
              tickValues={labels.flatMap((label, index) => (label === '' ? [] : [index]))}
              tickFormat={(index: number) => labels[index] ?? ''}
              style={{ axis: { stroke: 'none' }, tickLabels }}
            />
            {renderSeries((width - CHART_PADDING.left - CHART_PADDING.right) / labels.length)}
          </VictoryChart>
        </Svg>
      )}
    </View>
  );
}
