import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { DateField } from '@/components/form/DateFields';
import { FormLoader } from '@/components/form/FormLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip, ChipScroller } from '@/components/ui/Chip';
import { useDatabase } from '@/db/database-context';
import { SHIFT_TYPES, type ShiftCycle, type ShiftType } from '@/db/schema';
import { useFormatter } from '@/i18n/formatter-context';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/services/time-hooks';

import { CyclePreview } from '../components/CyclePreview';
import { PatternEditor } from '../components/PatternEditor';
import { findCurrentCycle, saveCycle } from '../schedule-repository';

const PRESETS = [
  { name: 'fiveTwo', pattern: ['day', 'day', 'day', 'day', 'day', 'off', 'off'] },
  { name: 'fourFour', pattern: ['day', 'day', 'day', 'day', 'off', 'off', 'off', 'off'] },
  { name: 'alternating', pattern: ['all', 'off'] },
  { name: 'rotating', pattern: ['day', 'day', 'night', 'night', 'off', 'off'] },
] as const satisfies { name: string; pattern: ShiftType[] }[];

export function CycleEditorScreen({ navigation }: ScreenProps<'CycleEditor'>): ReactNode {
  const today = useToday();
  return (
    <FormLoader load={async (reader) => ({ cycle: await findCurrentCycle(reader, today) })}>
      {({ cycle }) => (
        <CycleEditor cycle={cycle} onEndCycle={() => navigation.replace('EndCycleForm')} />
      )}
    </FormLoader>
  );
}

function CycleEditor({
  cycle,
  onEndCycle,
}: {
  cycle: ShiftCycle | null;
  onEndCycle: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const database = useDatabase();
  const today = useToday();
  const schema = v.object({
    startDate: v.string(),
    pattern: v.pipe(v.array(v.picklist(SHIFT_TYPES)), v.nonEmpty(t('cycle.empty'))),
  });
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: { startDate: cycle?.startDate ?? today, pattern: cycle?.pattern ?? [] },
  });
  const { control } = form;
  const startDate = useWatch({ control, name: 'startDate' });
  const { field, fieldState } = useController({ control, name: 'pattern' });

  return (
    <FormScreen
      form={form}
      title={t('cycle.title')}
      saveLabel={t('cycle.save')}
      onSave={(values) => database.write((transaction) => saveCycle(transaction, values))}
    >
      {cycle?.endDate && (
        <Banner
          tone="info"
          message={t('cycle.endsOn', { date: formatDate(cycle.endDate, 'medium') })}
        />
      )}
      <DateField
        control={control}
        name="startDate"
        label={t('cycle.startsOn')}
        hint={t('cycle.startHint')}
      />
      <ChipScroller>
        {PRESETS.map(({ name, pattern }) => (
          <Chip
            key={name}
            label={t(`cycle.presets.${name}`)}
            onPress={() => field.onChange([...pattern])}
          />
        ))}
      </ChipScroller>
      <PatternEditor
        pattern={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <CyclePreview startDate={startDate} pattern={field.value} />
      {cycle && <Button label={t('cycle.end')} variant="destructive" onPress={onEndCycle} />}
    </FormScreen>
  );
}
