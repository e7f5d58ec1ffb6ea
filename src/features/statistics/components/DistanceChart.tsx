import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VictoryArea, VictoryLine, VictoryScatter } from 'victory-native';

import { Card, HeadingRow } from '@/components/ui/Card';
import { useFormatter } from '@/i18n/formatter-context';
import { convertKmToUnit } from '@/lib/units';
import { useToday } from '@/services/time-hooks';
import { useTheme } from '@/theme/theme-context';

import { describeBucket, findHighestBucket } from '../chart-axes';
import type { Statistics } from '../statistics';
import { ChartFrame } from './ChartFrame';

const CHART_HEIGHT = 110;

export function DistanceChart({ statistics }: { statistics: Statistics }): ReactNode {
  const { buckets, period, totals } = statistics;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const today = useToday();
  const highestBucket = findHighestBucket(buckets, (bucket) => bucket.totals.distanceKm);
  // The line ends at today, so that days still ahead do not read as days without driving.
  const points = buckets
    .filter((bucket) => bucket.startDate <= today)
    .map((bucket, index) => ({
      x: index,
      y: convertKmToUnit(bucket.totals.distanceKm, formatter.distanceUnit),
    }));

  return (
    <Card>
      <HeadingRow
        title={t('totals.distance')}
        trailing={formatter.formatDistance(totals.distanceKm)}
      />
      <ChartFrame
        statistics={statistics}
        height={CHART_HEIGHT}
        maxValue={convertKmToUnit(highestBucket.totals.distanceKm, formatter.distanceUnit)}
        summary={t('statistics.lineSummary', {
          distance: formatter.formatDistance(totals.distanceKm),
          highest: formatter.formatDistance(highestBucket.totals.distanceKm),
          bucket: describeBucket(highestBucket, period, formatter),
        })}
        renderSeries={() => [
          <VictoryArea
            key="area"
            data={points}
            style={{ data: { fill: colors.accent, fillOpacity: 0.16, strokeWidth: 0 } }}
          />,
          <VictoryLine
            key="line"
            data={points}
            style={{ data: { stroke: colors.accent, strokeWidth: 2.5, strokeLinejoin: 'round' } }}
          />,
          <VictoryScatter
            key="end"
            data={points.slice(-1)}
            size={3.5}
            style={{ data: { fill: colors.accent } }}
          />,
        ]}
      />
    </Card>
  );
}
