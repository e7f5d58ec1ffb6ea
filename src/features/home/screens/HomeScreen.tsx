import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/headers';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { useScreenQuery } from '@/db/query-hooks';
import type { Workday } from '@/db/schema';
import { CALENDAR_TABLES } from '@/features/schedule/calendar-month';
import { ShiftChip } from '@/features/schedule/components/ShiftChip';
import { WeekStrip } from '@/features/schedule/components/WeekStrip';
import { RestoreBanner } from '@/features/sync/components/RestoreBanner';
import { FinishPrompt } from '@/features/workday/components/FinishPrompt';
import { findUnfinishedWorkday } from '@/features/workday/unfinished-workday';
import { useFormatter } from '@/i18n/formatter-context';
import { useForegroundTime, useToday } from '@/services/time-hooks';

import { ActiveDayCard } from '../components/ActiveDayCard';
import { DaySummaryCard } from '../components/DaySummaryCard';
import { FinishButton } from '../components/FinishButton';
import { LiveRoute } from '../components/LiveRoute';
import { QuickAddRow } from '../components/QuickAddRow';
import { RecordingWarnings } from '../components/RecordingWarnings';
import { Shortcuts } from '../components/Shortcuts';
import { StartButton } from '../components/StartButton';
import { type HomeData, loadHomeData } from '../home-data';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const query = useScreenQuery({
    key: ['home', today],
    tables: CALENDAR_TABLES,
    load: (reader) => loadHomeData(reader, today),
    keepsPreviousData: true,
  });
  return (
    <QueryScreen query={query} header={<TabHeader title={t('common.today')} />}>
      {(data) => <HomeContent {...data} />}
    </QueryScreen>
  );
}

function HomeContent({ day, activeWorkdays }: HomeData): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const isToday = day.date === useToday();
  const [workday] = activeWorkdays;

  const header = (
    <TabHeader
      title={isToday ? t('common.today') : t('home.thisShift')}
      subtitle={formatDate(day.date, 'weekdayDate')}
    >
      <ShiftChip day={day} />
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        isOutlined
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );

  if (!workday) {
    return (
      <Screen key="idle" header={header}>
        <RestoreBanner />
        <DaySummaryCard totals={day.totals} />
        <StartButton hasWorkedToday={day.totals.workedDayCount > 0} />
        <QuickAddRow />
        <WeekStrip date={day.date} />
        <Shortcuts today={day} />
      </Screen>
    );
  }
  return (
    <Screen key="active" header={header} footer={<FinishButton workday={workday} />}>
      <RestoreBanner />
      <ActiveDayCard workday={workday} totals={day.totals} isToday={isToday} />
      <RecordingWarnings workday={workday} />
      <LiveRoute workday={workday} />
      <QuickAddRow />
      <UnfinishedWorkdayPrompt activeWorkdays={activeWorkdays} />
    </Screen>
  );
}

/** Asks about a forgotten workday once each time the app is opened. */
function UnfinishedWorkdayPrompt({ activeWorkdays }: { activeWorkdays: Workday[] }): ReactNode {
  const openedAt = useForegroundTime();
  const [answeredKey, setAnsweredKey] = useState<string | null>(null);
  const unfinishedWorkday = findUnfinishedWorkday(activeWorkdays, openedAt);
  const key = `${unfinishedWorkday?.workday.id} ${openedAt}`;
  if (unfinishedWorkday === null || key === answeredKey) return null;
  return <FinishPrompt unfinishedWorkday={unfinishedWorkday} onClose={() => setAnsweredKey(key)} />;
}
