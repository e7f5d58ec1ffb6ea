import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card, HeadingRow } from '@/components/ui/Card';
import { Badge } from '@/components/ui/Chip';
import { Column } from '@/components/ui/layout';
import { StatRow } from '@/components/ui/StatRow';
import { joinDetails } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/formatter-context';

import { NetFigure } from './NetFigure';
import { getTotalsStats } from './stats';
import { computeNetPerDistance, computeNetPerHour, type Totals } from './totals';

interface NetCardProps {
  title: string;
  totals: Totals;
  /** A control beside the title. Without one, a negative net shows a "Loss" badge there. */
  trailing?: ReactNode;
  /** Adds the net per hour and per distance. */
  showsRates?: boolean;
  children?: ReactNode;
}

/** A period's net, above its income and expenses. */
export function NetCard({
  title,
  totals,
  trailing,
  showsRates,
  children,
}: NetCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { distanceUnit, formatMoneyRate } = formatter;
  const stats = getTotalsStats(totals, formatter);
  const netPerHour = computeNetPerHour(totals);
  const netPerDistance = computeNetPerDistance(totals, distanceUnit);
  const rates = joinDetails(
    netPerHour !== null && t('totals.perHour', { amount: formatMoneyRate(netPerHour) }),
    netPerDistance !== null &&
      t('totals.perDistance', {
        amount: formatMoneyRate(netPerDistance),
        unit: t(`units.singular.${distanceUnit}`),
      }),
  );

  return (
    <Card tone="hero">
      <Column>
        <HeadingRow
          title={title}
          trailing={
            trailing ?? (totals.netCents < 0 && <Badge label={t('totals.loss')} color="expense" />)
          }
        />
        <NetFigure label={title} netCents={totals.netCents} />
        {showsRates && totals.entryCount > 0 && rates !== '' && (
          <AppText variant="caption" color="muted">
            {rates}
          </AppText>
        )}
      </Column>
      <StatRow stats={[stats.income, stats.expenses]} />
      {children}
    </Card>
  );
}
