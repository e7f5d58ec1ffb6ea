import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { StatRow } from '@/components/ui/StatRow';
import { NetCard } from '@/features/totals/NetCard';
import { getNetColor, getTotalsStats } from '@/features/totals/stats';
import { hasRecords } from '@/features/totals/totals';
import { useFormatter } from '@/i18n/formatter-context';
import { getPeriodRange } from '@/lib/dates';
import { SIZES } from '@/theme/tokens';

import type { Statistics } from '../statistics';

const TREND_ICONS = { up: 'trending-up', down: 'trending-down', same: 'remove' } as const;

export function PeriodTotalsCard({ statistics }: { statistics: Statistics }): ReactNode {
  const { totals } = statistics;
  const { t } = useTranslation();
  const stats = getTotalsStats(totals, useFormatter());
  return (
    <NetCard title={t('totals.net')} totals={totals} showsRates>
      <StatRow stats={[stats.distance, stats.workingTime]} />
      <NetChange statistics={statistics} />
    </NetCard>
  );
}

function NetChange({
  statistics: { period, totals, previousRange, previousTotals },
}: {
  statistics: Statistics;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, formatMoney } = useFormatter();
  if (!hasRecords(previousTotals)) {
    return (
      <AppText variant="caption" color="muted">
        {t('statistics.noPrevious')}
      </AppText>
    );
  }

  const changeCents = totals.netCents - previousTotals.netCents;
  const direction = changeCents > 0 ? 'up' : 'down';
  const trend = changeCents === 0 ? 'same' : direction;
  const isWholePeriod =
    previousRange.endDate === getPeriodRange(previousRange.startDate, period.unit).endDate;
  const periodText = isWholePeriod
    ? formatDate(previousRange.startDate, period.unit === 'month' ? 'monthYear' : 'year')
    : formatDateRange(previousRange);
  return (
    <Row>
      <Icon name={TREND_ICONS[trend]} color={getNetColor(changeCents)} size={SIZES.smallIcon} />
      <Column fills>
        <AppText variant="caption" color="muted">
          {t(`statistics.change.${trend}`, {
            amount: formatMoney(Math.abs(changeCents)),
            period: periodText,
          })}
        </AppText>
      </Column>
    </Row>
  );
}
