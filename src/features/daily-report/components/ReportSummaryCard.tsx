import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card, HeadingRow } from '@/components/ui/Card';
import { Column } from '@/components/ui/layout';
import { StatRow } from '@/components/ui/StatRow';
import { ShiftChip } from '@/features/schedule/components/ShiftChip';
import { NetFigure } from '@/features/totals/NetFigure';
import { getTotalsStats } from '@/features/totals/stats';
import { computeNetPerDistance, computeNetPerHour } from '@/features/totals/totals';
import { joinDetails } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/formatter-context';

import type { DailyReport } from '../daily-report';

export function ReportSummaryCard({ report }: { report: DailyReport }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { distanceUnit, formatMoneyRate } = formatter;
  const { totals } = report;
  const stats = getTotalsStats(totals, formatter);
  const netPerHour = computeNetPerHour(totals);
  const netPerDistance = computeNetPerDistance(totals, distanceUnit);
  const rates = joinDetails(
    netPerHour !== null && t('report.perHour', { amount: formatMoneyRate(netPerHour) }),
    netPerDistance !== null &&
      t('report.perDistance', {
        amount: formatMoneyRate(netPerDistance),
        unit: t(`units.singular.${distanceUnit}`),
      }),
  );

  return (
    <Card tone="hero">
      <Column>
        <HeadingRow title={t('report.net')} trailing={<ShiftChip day={report} isCompact />} />
        <NetFigure label={t('report.net')} netCents={totals.netCents} />
        {totals.entryCount > 0 && rates !== '' && (
          <AppText variant="caption" color="muted">
            {rates}
          </AppText>
        )}
      </Column>
      <StatRow stats={[stats.income, stats.expenses]} />
    </Card>
  );
}
