import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/Button';
import { Card, HeadingRow } from '@/components/ui/Card';
import { Column } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatRow } from '@/components/ui/StatRow';
import { usePreferences } from '@/features/preferences/PreferencesProvider';
import { useRestoredRecordCount } from '@/features/sync/hooks/use-restore-progress';
import { NetFigure } from '@/features/totals/NetFigure';
import { getTotalsStats } from '@/features/totals/stats';
import type { Totals } from '@/features/totals/totals';
import { useFormatter } from '@/i18n/formatter-context';

export function DaySummaryCard({ totals }: { totals: Totals }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { dailyGoalCents } = usePreferences();
  const isRestoring = useRestoredRecordCount() !== null;
  const stats = getTotalsStats(totals, formatter);
  const goalProgress = dailyGoalCents === null ? null : totals.netCents / dailyGoalCents;
  const isGoalReached = goalProgress !== null && goalProgress >= 1;

  const goalText =
    dailyGoalCents !== null &&
    t(isGoalReached ? 'home.goalReached' : 'home.goal', {
      amount: formatter.formatMoney(dailyGoalCents),
    });
  const setGoalButton = !isRestoring && (
    <TextButton label={t('home.setGoal')} onPress={() => navigation.navigate('DailyGoalForm')} />
  );

  return (
    <Card tone="hero">
      <Column gap="xs">
        <HeadingRow title={t('home.netToday')} trailing={goalText || setGoalButton} />
        <NetFigure label={t('home.netToday')} netCents={totals.netCents} />
        {goalProgress !== null && (
          <ProgressBar
            progress={goalProgress}
            color={isGoalReached ? 'income' : 'accent'}
            label={t('settings.dailyGoal')}
          />
        )}
      </Column>
      <StatRow stats={[stats.workingTime, stats.distance, stats.cargoTrips]} />
    </Card>
  );
}
