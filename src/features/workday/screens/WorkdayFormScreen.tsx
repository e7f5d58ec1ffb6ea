import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { DateTimeField } from '@/components/form/DateFields';
import { createDistanceSchema, formatDistanceInput } from '@/components/form/field-schemas';
import { FormLoader } from '@/components/form/FormLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { useConfirmDeletion } from '@/components/ui/deletion-dialogs';
import type { Reader } from '@/db/database';
import { useDatabase } from '@/db/database-context';
import { findRecord } from '@/db/records';
import type { Workday } from '@/db/schema';
import { useSession } from '@/features/auth/session-context';
import { formatHours } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/formatter-context';
import { getLocalDate, getLocalTime, type IsoDate, truncateToMinute } from '@/lib/dates';
import type { ScreenProps } from '@/navigation/routes';

import { applyWorkdayEdit, type WorkdayEditError } from '../workday-editing';
import { createWorkday, deleteWorkday } from '../workday-repository';

const DISTANCE_LIMIT = 10_000;
const DEFAULT_HOURS = { start: 8, end: 17 };

const ERROR_FIELDS = {
  startInFuture: 'startedAt',
  overlap: 'startedAt',
  endBeforeStart: 'endedAt',
  endInFuture: 'endedAt',
  routeIncomplete: 'distance',
} as const satisfies Record<WorkdayEditError['reason'], string>;

export function WorkdayFormScreen({ route: { params } }: ScreenProps<'WorkdayForm'>): ReactNode {
  const { deviceId } = useSession();

  async function loadWorkday(reader: Reader, newId: string): Promise<Workday | null> {
    if ('date' in params) return createPastWorkday(reader, newId, deviceId, params.date);
    const workday = await findRecord(reader, 'workday', params.workdayId);
    return workday && { ...workday, endedAt: workday.endedAt ?? params.suggestedEndTime ?? null };
  }

  return (
    <FormLoader load={loadWorkday}>
      {(workday) => <WorkdayForm workday={workday} isNew={'date' in params} />}
    </FormLoader>
  );
}

function createPastWorkday(reader: Reader, id: string, deviceId: string, date: IsoDate): Workday {
  const endedAt = Math.min(
    getLocalTime(date, DEFAULT_HOURS.end),
    truncateToMinute(reader.currentTime),
  );
  const defaultStart = getLocalTime(date, DEFAULT_HOURS.start);
  const startedAt = defaultStart < endedAt ? defaultStart : getLocalTime(date);
  return { ...createWorkday(id, deviceId, startedAt), endedAt };
}

function WorkdayForm({ workday, isNew }: { workday: Workday; isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const database = useDatabase();
  const { deviceId } = useSession();
  const confirmDeletion = useConfirmDeletion();
  const hasEnd = workday.endedAt !== null;
  const hasRoute = workday.routePointCount > 0;
  const isFinishing = !isNew && workday.state === 'active' && hasEnd;
  const savedKm = workday.distanceSource === 'manual' ? workday.distanceKm : null;

  const schema = v.object({
    startedAt: v.number(),
    endedAt: v.number(),
    distance: createDistanceSchema(formatter, { limit: DISTANCE_LIMIT, allowsZero: true, savedKm }),
  });
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: {
      startedAt: workday.startedAt,
      endedAt: workday.endedAt ?? workday.startedAt,
      distance: formatDistanceInput(savedKm, formatter),
    },
  });
  const { control } = form;
  const [startedAt, endedAt, distance] = useWatch({
    control,
    name: ['startedAt', 'endedAt', 'distance'],
  });
  const clearTimeErrors = (): void => form.clearErrors(['startedAt', 'endedAt']);

  function showEditError(error: WorkdayEditError): void {
    const otherWorkday = error.reason === 'overlap' ? error.otherWorkday : null;
    const date = getLocalDate(startedAt);
    const message = t(`workday.errors.${error.reason}`, {
      start: otherWorkday && formatter.formatTime(otherWorkday.startedAt, date),
      end: otherWorkday?.endedAt
        ? formatter.formatTime(otherWorkday.endedAt, date)
        : t('workday.now'),
    });
    form.setError(ERROR_FIELDS[error.reason], { message });
  }

  async function saveWorkday(values: v.InferOutput<typeof schema>): Promise<boolean> {
    const error = await database.write((transaction) =>
      applyWorkdayEdit(transaction, {
        id: workday.id,
        deviceId,
        startedAt: values.startedAt,
        endedAt: hasEnd ? values.endedAt : null,
        manualDistanceKm: values.distance,
      }),
    );
    if (error) showEditError(error);
    return error === null;
  }

  async function removeWorkday(): Promise<boolean> {
    if (!(await confirmDeletion(t('workday.deleteTitle'), t('workday.deleteMessage'))))
      return false;
    await database.write((transaction) => deleteWorkday(transaction, workday));
    return true;
  }

  const openReport = (): void =>
    navigation.dispatch(StackActions.replace('DailyReport', { date: getLocalDate(startedAt) }));
  const gpsDistance = formatter.formatDistance(workday.gpsDistanceKm);
  return (
    <FormScreen
      form={form}
      title={isNew ? t('workday.add') : t('workday.edit')}
      saveLabel={t('workday.save')}
      onSave={saveWorkday}
      onComplete={isFinishing ? openReport : undefined}
      destructiveAction={isNew ? undefined : { label: t('workday.delete'), run: removeWorkday }}
    >
      <DateTimeField
        control={control}
        name="startedAt"
        label={t('workday.started')}
        onChange={clearTimeErrors}
      />
      {hasEnd && (
        <DateTimeField
          control={control}
          name="endedAt"
          label={t('workday.finished')}
          hint={
            endedAt >= startedAt
              ? t('workday.duration', { duration: formatHours(endedAt - startedAt) })
              : undefined
          }
          onChange={clearTimeErrors}
        />
      )}
      <NumberField
        control={control}
        name="distance"
        label={t('totals.distance')}
        trailing={formatter.distanceUnit}
        placeholder={hasRoute ? t('workday.distanceSources.gps') : undefined}
        hint={
          hasRoute
            ? t('workday.gpsDistanceHint', { distance: gpsDistance })
            : t('workday.noRouteHint')
        }
      />
      {hasRoute && distance !== '' && (
        <Button
          label={t('workday.useGpsDistance')}
          variant="accent"
          icon="navigate-outline"
          onPress={() => form.setValue('distance', '', { shouldDirty: true, shouldValidate: true })}
        />
      )}
    </FormScreen>
  );
}
