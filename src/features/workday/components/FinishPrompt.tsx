import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useDatabaseQuery } from '@/db/query-hooks';
import { useFormatter } from '@/i18n/formatter-context';
import { HOUR_MS } from '@/lib/dates';
import { useToday } from '@/services/time-hooks';

import { useFinishWorkday } from '../hooks/use-finish-workday';
import { suggestEndTimes, type UnfinishedWorkday } from '../unfinished-workday';

/** The duration that the form opens with when no point suggests an end. */
const TYPICAL_WORKDAY_MS = 8 * HOUR_MS;

interface FinishPromptProps {
  unfinishedWorkday: UnfinishedWorkday;
  onClose: () => void;
}

/** Asks for the end time of a workday that should not simply be finished now. */
export function FinishPrompt({ unfinishedWorkday, onClose }: FinishPromptProps): ReactNode {
  const { workday, reason, latestEndTime } = unfinishedWorkday;
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const today = useToday();
  const navigation = useNavigation();
  const finishWorkday = useFinishWorkday();
  const { data: endTimes } = useDatabaseQuery({
    key: ['suggested-end-times', workday.id, latestEndTime],
    tables: [],
    load: (reader) => suggestEndTimes(reader, unfinishedWorkday),
  });
  if (!endTimes) return null;

  const suggestedChoices = (['lastPointTime', 'lastMovementTime'] as const).flatMap((name) => {
    const time = endTimes[name];
    if (time === null) return [];
    const label = t(`workday.finishAt.${name}`, { time: formatTime(time, today) });
    return [
      { value: time, label, variant: name === 'lastPointTime' ? 'primary' : 'accent' } as const,
    ];
  });

  function handleChoice(choice: number | 'custom' | null): void {
    onClose();
    if (typeof choice === 'number') finishWorkday({ workday, endedAt: choice });
    if (choice !== 'custom') return;
    const suggestedEndTime =
      endTimes?.lastPointTime ?? Math.min(workday.startedAt + TYPICAL_WORKDAY_MS, latestEndTime);
    navigation.navigate('WorkdayForm', { workdayId: workday.id, suggestedEndTime });
  }

  return (
    <ConfirmDialog<number | 'custom'>
      icon="time-outline"
      title={t(`workday.unfinished.${reason}.title`)}
      message={t(`workday.unfinished.${reason}.message`, {
        time: formatTime(workday.startedAt, today),
      })}
      choices={[
        ...suggestedChoices,
        { value: 'custom', label: t('workday.chooseEndTime'), variant: 'secondary' },
      ]}
      cancelLabel={t('workday.notNow')}
      onClose={handleChoice}
    />
  );
}
