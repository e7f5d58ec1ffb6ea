import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { en, registerTranslation, TimePicker as ClockPicker } from 'react-native-paper-dates';

import { useFormatter } from '@/i18n/formatter-context';
import { getLocalDate, getLocalTime, getLocalTimeOfDay } from '@/lib/dates';
import { SPACING } from '@/theme/tokens';

import { PickerButton, PickerDialog, type PickerProps } from './PickerDialog';

interface Selection {
  hours: number;
  minutes: number;
  focused: 'hours' | 'minutes';
}

/** Changes the time of day of the instant `value`, and keeps its date. */
export function TimePicker(props: PickerProps<number>): ReactNode {
  const { value, onChange } = props;
  const { languageTag, uses24HourClock } = useFormatter().locale;
  const [selection, setSelection] = useState<Selection | null>(null);
  const [isTyping, setIsTyping] = useState(false);
  // In a landscape window the clock face moves beside the digits, and does not fit the dialog.
  const { width, height } = useWindowDimensions();
  const hasClockFace = height >= width;
  const { hour, minute } = getLocalTimeOfDay(value);

  function openDialog(): void {
    registerTranslation(languageTag, en);
    setSelection({ hours: hour, minutes: minute, focused: 'hours' });
  }

  function confirmTime({ hours, minutes }: Selection): void {
    setSelection(null);
    // An unchanged time keeps its seconds, and its offset in a repeated daylight-saving hour.
    if (hours === hour && minutes === minute) return;
    // The picker can report midnight as hour 24, which must not move the date.
    onChange(getLocalTime(getLocalDate(value), hours % 24, minutes));
  }

  return (
    <>
      <PickerButton {...props} icon="time-outline" onPress={openDialog} />
      {selection && (
        <PickerDialog
          title={props.label}
          icon="time-outline"
          isTyping={isTyping}
          onToggleTyping={hasClockFace ? () => setIsTyping(!isTyping) : undefined}
          onCancel={() => setSelection(null)}
          onConfirm={() => confirmTime(selection)}
        >
          <View style={styles.clock}>
            <ClockPicker
              {...selection}
              locale={languageTag}
              use24HourClock={uses24HourClock}
              inputType={hasClockFace && !isTyping ? 'picker' : 'keyboard'}
              onFocusInput={(focused) => setSelection({ ...selection, focused })}
              onChange={({ hours, minutes, focused = selection.focused }) =>
                setSelection({ hours, minutes, focused })
              }
            />
          </View>
        </PickerDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center', paddingTop: SPACING.sm },
});
