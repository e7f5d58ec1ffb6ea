import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { createAmountSchema, formatAmountInput } from '@/components/form/field-schemas';
import { FormScreen } from '@/components/form/FormScreen';
import { AmountField } from '@/features/money/components/AmountField';
import { usePreferences } from '@/features/preferences/PreferencesProvider';
import { useFormatter } from '@/i18n/formatter-context';

import { useUpdatePreferences } from '../hooks/use-update-preferences';

export function DailyGoalScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { dailyGoalCents } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const goalSchema = createAmountSchema(formatter, { isOptional: true });
  const form = useForm({
    resolver: standardSchemaResolver(v.object({ dailyGoalCents: goalSchema })),
    defaultValues: { dailyGoalCents: formatAmountInput(dailyGoalCents, formatter) },
  });
  return (
    <FormScreen
      form={form}
      title={t('settings.dailyGoal')}
      saveLabel={t('settings.saveGoal')}
      onSave={updatePreferences}
    >
      <AmountField
        control={form.control}
        name="dailyGoalCents"
        label={t('settings.netPerDay')}
        hint={t('settings.goalHint')}
      />
    </FormScreen>
  );
}
