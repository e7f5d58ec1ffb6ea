import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';

import { useFormatter } from '@/i18n/formatter-context';
import { formatDateInput, parseDateInput, YEAR_RANGE } from '@/lib/date-input';
import { getLocalDate, getLocalTime, type IsoDate } from '@/lib/dates';
import { SPACING } from '@/theme/tokens';

import { Field } from './Field';
import { InputBox } from './InputBox';
import { PickerButton, PickerDialog, type PickerProps } from './PickerDialog';

/** Holds the month header and six weeks. */
const CALENDAR_HEIGHT = 428;

export function DatePicker(props: PickerProps<IsoDate>): ReactNode {
  const { languageTag } = useFormatter().locale;
  const [isOpen, setIsOpen] = useState(false);

  function openDialog(): void {
    // The picker takes month names from the locale, and its labels from this registration.
    registerTranslation(languageTag, en);
    setIsOpen(true);
  }

  return (
    <>
      <PickerButton {...props} icon="calendar-outline" onPress={openDialog} />
      {isOpen && <DateDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function DateDialog({
  label,
  value,
  onChange,
  onClose,
}: PickerProps<IsoDate> & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, locale } = useFormatter();
  const initialText = formatDateInput(value, locale.languageTag);
  const [isTyping, setIsTyping] = useState(false);
  const [text, setText] = useState(initialText);
  const typedDate = parseDateInput(text, locale.languageTag);

  function confirmDate(date: IsoDate | null | undefined): void {
    onClose();
    if (date) onChange(date);
  }

  return (
    <PickerDialog
      title={label}
      icon="calendar-outline"
      isTyping={isTyping}
      onToggleTyping={() => setIsTyping(!isTyping)}
      onCancel={onClose}
      onConfirm={isTyping ? () => confirmDate(typedDate) : undefined}
      isConfirmDisabled={typedDate === null}
    >
      {isTyping ? (
        <View style={styles.input}>
          {/* Spelling the date out shows how its day and month were read. */}
          <Field
            hint={
              typedDate
                ? formatDate(typedDate, 'full')
                : t('form.dateExample', { example: initialText })
            }
          >
            <InputBox
              aria-label={label}
              value={text}
              onChangeText={setText}
              keyboardType="numbers-and-punctuation"
              autoCorrect={false}
              autoFocus
              selectTextOnFocus
            />
          </Field>
        </View>
      ) : (
        <View style={styles.calendar}>
          <Calendar
            mode="single"
            locale={locale.languageTag}
            startWeekOnMonday={locale.firstWeekday === 1}
            {...YEAR_RANGE}
            date={new Date(getLocalTime(value))}
            onChange={({ date }) => confirmDate(date && getLocalDate(date.getTime()))}
          />
        </View>
      )}
    </PickerDialog>
  );
}

const styles = StyleSheet.create({
  calendar: { height: CALENDAR_HEIGHT },
  input: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
});
