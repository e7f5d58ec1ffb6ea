import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/form/DateFields';
import { FormScreen } from '@/components/form/FormScreen';
import { useDatabase } from '@/db/database-context';
import { addToDate } from '@/lib/dates';
import { useToday } from '@/services/time-hooks';

import { endCycle } from '../schedule-repository';

export function EndCycleScreen(): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const tomorrow = addToDate(useToday(), { days: 1 });
  const form = useForm({ defaultValues: { firstEmptyDate: tomorrow } });
  return (
    <FormScreen
      form={form}
      title={t('cycle.end')}
      saveLabel={t('cycle.endConfirm')}
      onSave={({ firstEmptyDate }) =>
        database.write((transaction) => endCycle(transaction, firstEmptyDate))
      }
    >
      <DateField
        control={form.control}
        name="firstEmptyDate"
        label={t('cycle.endFrom')}
        hint={t('cycle.endHint')}
      />
    </FormScreen>
  );
}
