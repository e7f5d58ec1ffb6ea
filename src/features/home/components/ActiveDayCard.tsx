import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { StatRow } from '@/components/ui/StatRow';
import type { Workday } from '@/db/schema';
import { getTotalsStats } from '@/features/totals/stats';
import type { Totals } from '@/features/totals/totals';
import { useRecording } from '@/features/workday/components/RecordingProvider';
import { joinDetails } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/formatter-context';
import { SPACING } from '@/theme/tokens';

import { useRecordingMode } from '../hooks/use-recording-mode';
import { ElapsedTime } from './ElapsedTime';

interface ActiveDayCardProps {
  workday: Workday;
  totals: Totals;
  isToday: boolean;
}

export function ActiveDayCard({ workday, totals, isToday }: ActiveDayCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { signal } = useRecording();
  const mode = useRecordingMode(workday);
  const isRecording = mode === 'recording';
  const color = isRecording ? 'income' : 'accent';
  const stats = getTotalsStats(totals, formatter);
  const distanceLabel =
    workday.distanceSource === 'manual' ? t('workday.typedDistance') : stats.distance.label;

  return (
    <Card tone={isRecording ? 'recording' : 'hero'}>
      <Column gap="xs">
        <Row wraps style={styles.statusRow}>
          <Row style={styles.status}>
            <Icon name="ellipse" color={color} size={SPACING.md} />
            <AppText variant="label" color={color} style={styles.status}>
              {t(`home.modes.${mode}`)}
            </AppText>
          </Row>
          <AppText variant="caption" color="muted" style={styles.status}>
            {joinDetails(
              isRecording && t(`home.signals.${signal}`),
              t('home.since', { time: formatter.formatTime(workday.startedAt) }),
            )}
          </AppText>
        </Row>
        <Row>
          <Column fills>
            <ElapsedTime startedAt={workday.startedAt} />
          </Column>
          <IconButton
            icon="document-text-outline"
            color="muted"
            label={t('schedule.openReport')}
            onPress={() => navigation.navigate('DailyReport', { date: workday.date })}
          />
        </Row>
      </Column>
      <StatRow
        stats={[
          { ...stats.distance, label: distanceLabel },
          { ...stats.net, label: isToday ? t('home.netToday') : t('home.netThisShift') },
          stats.cargoTrips,
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  statusRow: { justifyContent: 'space-between', rowGap: 0 },
  status: { flexShrink: 1 },
});
