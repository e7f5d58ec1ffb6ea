import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { VictoryBar } from 'victory-native';

import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, HeadingRow } from '@/components/ui/Card';
import { FitText } from '@/components/ui/FitText';
import { Column, Divider, Row } from '@/components/ui/layout';
import { StatRow } from '@/components/ui/StatRow';
import { getTotalsStats } from '@/features/totals/stats';
import { useFormatter } from '@/i18n/formatter-context';
import type { IsoDate } from '@/lib/dates';
import { applyOpacity } from '@/theme/colors';
import { useTheme } from '@/theme/theme-context';
import { SPACING } from '@/theme/tokens';

import { describeBucket, findHighestBucket } from '../chart-axes';
import type { Statistics } from '../statistics';
import { CHART_PADDING, ChartFrame } from './ChartFrame';
import { LegendMark } from './LegendMark';

const CHART_HEIGHT = 140;
/** Each bar's width, and its offset from the bucket's centre, as fractions of the bucket's width. */
const BAR_WIDTH = 0.36;
const SERIES = [
  { figure: 'incomeCents', color: 'income', offset: -0.2 },
  { figure: 'expenseCents', color: 'expense', offset: 0.2 },
] as const;

interface MoneyChartProps {
  statistics: Statistics;
  onOpenBucket: (startDate: IsoDate) => void;
}

export function MoneyChart({ statistics, onOpenBucket }: MoneyChartProps): ReactNode {
  const { buckets, period } = statistics;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const selectedBucket = buckets[selectedIndex];
  const stats = selectedBucket && getTotalsStats(selectedBucket.totals, formatter);
  const moveSelection = (step: number): void =>
    setSelectedIndex((selectedIndex + step + buckets.length) % buckets.length);

  const legend = (
    <Row gap="xs">
      <LegendMark color="income" />
      <AppText variant="caption" color="muted" style={styles.legendLabel}>
        {t('statistics.in')}
      </AppText>
      <LegendMark color="expense" />
      <AppText variant="caption" color="muted">
        {t('statistics.out')}
      </AppText>
    </Row>
  );

  return (
    <Card>
      <HeadingRow title={t('statistics.incomeAndExpenses')} trailing={legend} />
      <View>
        <Bars statistics={statistics} />
        <View style={styles.targets}>
          {buckets.map((bucket, index) => (
            <Pressable
              key={bucket.startDate}
              role="button"
              aria-label={describeBucket(bucket, period, formatter)}
              onPress={() => setSelectedIndex(index)}
              style={[
                styles.target,
                index === selectedIndex && { backgroundColor: applyOpacity(colors.accent, 0.18) },
              ]}
            />
          ))}
        </View>
      </View>
      {selectedBucket && stats ? (
        <>
          <Divider />
          {/* A day's bar is narrower than a finger, so the arrows correct a near miss. */}
          <Row style={styles.stepper}>
            <IconButton
              icon="chevron-back"
              label={t('statistics.previousBar')}
              onPress={() => moveSelection(-1)}
            />
            <Column fills aria-live="polite">
              <FitText variant="label" isCentered>
                {describeBucket(selectedBucket, period, formatter)}
              </FitText>
            </Column>
            <IconButton
              icon="chevron-forward"
              label={t('statistics.nextBar')}
              onPress={() => moveSelection(1)}
            />
          </Row>
          <StatRow stats={[stats.income, stats.expenses]} />
          <StatRow stats={[stats.net, stats.distance]} />
          <Button
            label={t(`statistics.openBucket.${period.unit}`)}
            variant="accent"
            isCompact
            onPress={() => onOpenBucket(selectedBucket.startDate)}
          />
        </>
      ) : (
        <AppText variant="caption" color="muted">
          {t(`statistics.barHint.${period.unit}`)}
        </AppText>
      )}
    </Card>
  );
}

const Bars = memo(function Bars({ statistics }: { statistics: Statistics }): ReactNode {
  const { buckets, period, totals } = statistics;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const highestBucket = findHighestBucket(buckets, (bucket) => bucket.totals.incomeCents);
  const maxCents = Math.max(
    ...buckets.flatMap((bucket) => [bucket.totals.incomeCents, bucket.totals.expenseCents]),
  );
  return (
    <ChartFrame
      statistics={statistics}
      height={CHART_HEIGHT}
      maxValue={maxCents / 100}
      summary={t('statistics.barSummary', {
        income: formatter.formatMoney(totals.incomeCents),
        expenses: formatter.formatMoney(totals.expenseCents),
        highest: formatter.formatMoney(highestBucket.totals.incomeCents),
        bucket: describeBucket(highestBucket, period, formatter),
      })}
      renderSeries={(bucketWidth) =>
        SERIES.map(({ figure, color, offset }) => (
          <VictoryBar
            key={figure}
            data={buckets
              .map((bucket, index) => ({ x: index + offset, y: bucket.totals[figure] / 100 }))
              .filter(({ y }) => y > 0)}
            barWidth={bucketWidth * BAR_WIDTH}
            cornerRadius={{ top: (bucketWidth * BAR_WIDTH) / 3 }}
            style={{ data: { fill: colors[color] } }}
          />
        ))
      }
    />
  );
});

const styles = StyleSheet.create({
  legendLabel: { marginRight: SPACING.xs },
  targets: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: CHART_PADDING.left,
    right: CHART_PADDING.right,
    flexDirection: 'row',
  },
  target: { flex: 1, borderRadius: SPACING.xs },
  stepper: { margin: -SPACING.sm },
});
