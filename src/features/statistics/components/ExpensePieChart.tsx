import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { VictoryPie } from 'victory-native';

import { AppText } from '@/components/ui/AppText';
import { Card, HeadingRow } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { getCategoryLabel } from '@/features/money/categories';
import { useFormatter } from '@/i18n/formatter-context';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme-context';

import type { Statistics } from '../statistics';
import { LegendMark } from './LegendMark';

const SIZE = 100;
const MIN_LEGEND_WIDTH = 160;
const SLICE_COLORS: ColorName[] = ['chartBlue', 'chartViolet', 'chartTeal', 'chartAmber'];

export function ExpensePieChart({
  statistics: { expenseSlices, totals },
}: {
  statistics: Statistics;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney, formatPercent } = useFormatter();
  const slices = expenseSlices.map(({ category, amountCents }, index) => ({
    name: category === null ? t('statistics.smallCategories') : getCategoryLabel(category),
    share: formatPercent(amountCents / totals.expenseCents),
    color: SLICE_COLORS[index] ?? 'muted',
    amountCents,
  }));
  const sliceTexts = slices.map(
    ({ name, share, amountCents }) => `${name} ${formatMoney(amountCents)}, ${share}`,
  );

  return (
    <Card>
      <HeadingRow
        title={t('statistics.expensesByCategory')}
        trailing={formatMoney(totals.expenseCents)}
      />
      <Row
        gap="xl"
        wraps
        accessible
        role="img"
        aria-label={t('statistics.pieSummary', { slices: sliceTexts.join('; ') })}
      >
        <Svg aria-hidden width={SIZE} height={SIZE}>
          <VictoryPie
            standalone={false}
            width={SIZE}
            height={SIZE}
            padding={0}
            innerRadius={SIZE * 0.31}
            padAngle={slices.length > 1 ? 2 : 0}
            data={slices.map((slice, index) => ({ x: index, y: slice.amountCents }))}
            colorScale={slices.map((slice) => colors[slice.color])}
            labels={() => null}
          />
        </Svg>
        <Column gap="xxs" style={styles.legend}>
          {slices.map(({ name, share, color }, index) => (
            <Row key={index}>
              <LegendMark color={color} />
              <Column fills>
                <AppText>{name}</AppText>
              </Column>
              <AppText variant="label">{share}</AppText>
            </Row>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexGrow: 1, flexBasis: MIN_LEGEND_WIDTH },
});
