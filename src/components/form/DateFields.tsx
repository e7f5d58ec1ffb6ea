import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/i18n/formatter-context';
import { getLocalDate, getLocalTime, getLocalTimeOfDay, type IsoDate } from '@/lib/dates';
import { useToday } from '@/services/time-hooks';

import { Row } from '../ui/layout';
import { DatePicker } from './DatePicker';
import { Field } from './Field';
import type { FieldBinding } from './TextField';
import { TimePicker } from './TimePicker';

export function DateField<Values extends FieldValues>(
  props: FieldBinding<Values, IsoDate> & { onChange?: (date: IsoDate) => void },
): ReactNode {
  const { control, name, label, hint } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const text =
    field.value === today
      ? `${t('common.today')}, ${formatDate(today, 'dayMonth')}`
      : formatDate(field.value, 'full');
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <DatePicker
        label={label}
        value={field.value}
        text={text}
        hasError={fieldState.invalid}
        onChange={(date) => {
          field.onChange(date);
          props.onChange?.(date);
        }}
      />
    </Field>
  );
}

/** Edits an instant in epoch milliseconds through a date button and a time button. */
export function DateTimeField<Values extends FieldValues>(
  props: FieldBinding<Values, number> & { onChange?: (time: number, previousTime: number) => void },
): ReactNode {
  const { control, name, label, hint } = props;
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { field, fieldState } = useController({ control, name });
  const time: number = field.value;
  const date = getLocalDate(time);

  function changeTime(newTime: number): void {
    field.onChange(newTime);
    props.onChange?.(newTime, time);
  }

  function changeDate(newDate: IsoDate): void {
    const { hour, minute } = getLocalTimeOfDay(time);
    if (newDate !== date) changeTime(getLocalTime(newDate, hour, minute));
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row>
        <View style={styles.date}>
          <DatePicker
            label={t('form.dateOf', { label })}
            value={date}
            text={formatDate(date, 'shortFull')}
            hasError={fieldState.invalid}
            onChange={changeDate}
          />
        </View>
        <View style={styles.time}>
          <TimePicker
            label={t('form.timeOf', { label })}
            value={time}
            text={formatTime(time)}
            hasError={fieldState.invalid}
            onChange={changeTime}
          />
        </View>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  date: { flex: 3 },
  time: { flex: 2 },
});
