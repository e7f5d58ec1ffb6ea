import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { playSuccessHaptic } from '@/components/ui/haptics';
import { useDatabase } from '@/db/database-context';
import type { Workday } from '@/db/schema';

import { finishWorkday } from '../workday-repository';

interface FinishInput {
  workday: Workday;
  /** Defaults to now. */
  endedAt?: number;
}

/** Returns a function that finishes a workday and opens its Daily Report. */
export function useFinishWorkday(): (input: FinishInput) => void {
  const database = useDatabase();
  const navigation = useNavigation();
  return useMutation({
    mutationFn: ({ workday, endedAt }: FinishInput) =>
      database.write((transaction) =>
        finishWorkday(transaction, { workdayId: workday.id, endedAt }),
      ),
    onSuccess: (_, { workday }) => {
      playSuccessHaptic();
      navigation.navigate('DailyReport', { date: workday.date });
    },
  }).mutate;
}
