import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  DatePickerModal,
  en,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';

import { useFormatter } from '@/i18n/formatter-context';
import { getLocalDate, getLocalTime, getLocalTimeOfDay, type IsoDate } from '@/lib/dates';

import { FitText } from '../ui/FitText';
import { Icon, type IconName } from '../ui/Icon';
import { Column } from '../ui/layout';
import { Touchable } from '../ui/Touchable';
import { useControlStyle } from './Field';

const YEAR_RANGE = { startYear: 1990, endYear: 2099 };
const VALID_DATE_RANGE = {
  startDate: new Date(YEAR_RANGE.startYear, 0, 1),
  endDate: new Date(YEAR_RANGE.endYear, 11, 31),
};

interface PickerProps<Value> {
  label: string;
  value: Value;
  /** The value as shown on the button. */
  text: string;
  hasError?: boolean;
  onChange: (value: Value) => void;
}

export function DatePicker(props: PickerProps<IsoDate>): ReactNode {
  const { t } = useTranslation();
  const { languageTag, firstWeekday } = useFormatter().locale;
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    // The picker takes month names from the locale, and its labels from this registration.
    registerTranslation(languageTag, en);
    setIsOpen(true);
  }

  return (
    <>
      <PickerButton {...props} icon="calendar-outline" onPress={openPicker} />
      {isOpen && (
        <DatePickerModal
          visible
          mode="single"
          locale={languageTag}
          label={props.label}
          saveLabel={t('common.done')}
          startWeekOnMonday={firstWeekday === 1}
          {...YEAR_RANGE}
          validRange={VALID_DATE_RANGE}
          date={new Date(getLocalTime(props.value))}
          onDismiss={() => setIsOpen(false)}
          onConfirm={({ date }) => {
            setIsOpen(false);
            if (date) props.onChange(getLocalDate(date.getTime()));
          }}
        />
      )}
    </>
  );
}

/** Changes the time of day of the instant `value`, and keeps its date. */
export function TimePicker(props: PickerProps<number>): ReactNode {
  const { t } = useTranslation();
  const { languageTag, uses24HourClock } = useFormatter().locale;
  const [isOpen, setIsOpen] = useState(false);
  const { hour, minute } = getLocalTimeOfDay(props.value);

  function openPicker(): void {
    registerTranslation(languageTag, en);
    setIsOpen(true);
  }

  return (
    <>
      <PickerButton {...props} icon="time-outline" onPress={openPicker} />
      {isOpen && (
        <TimePickerModal
          visible
          locale={languageTag}
          label={props.label}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          use24HourClock={uses24HourClock}
          hours={hour}
          minutes={minute}
          onDismiss={() => setIsOpen(false)}
          onConfirm={({ hours, minutes }) => {
            setIsOpen(false);
            // An unchanged time keeps its seconds, and its offset in a repeated daylight-saving hour.
            if (hours === hour && minutes === minute) return;
            // The picker can report midnight as hour 24, which must not move the date.
            props.onChange(getLocalTime(getLocalDate(props.value), hours % 24, minutes));
          }}
        />
      )}
    </>
  );
}

interface PickerButtonProps {
  label: string;
  text: string;
  icon: IconName;
  hasError?: boolean;
  onPress: () => void;
}

function PickerButton({ label, text, icon, hasError, onPress }: PickerButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      style={useControlStyle({ hasError })}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <Icon name={icon} color="accent" />
      <Column fills>
        <FitText>{text}</FitText>
      </Column>
    </Touchable>
  );
}
