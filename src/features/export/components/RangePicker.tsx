import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DatePicker } from '@/components/form/DatePicker';
import { Field } from '@/components/form/Field';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/layout';
import { useFormatter } from '@/i18n/formatter-context';
import type { DateRange } from '@/lib/dates';
import { useToday } from '@/services/time-hooks';

import { getPresetRange, RANGE_PRESETS } from '../export-range';

interface RangePickerProps {
  range: DateRange;
  error?: string;
  onChange: (range: DateRange) => void;
}

export function RangePicker({ range, error, onChange }: RangePickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  return (
    <>
      <Row wraps role="radiogroup" aria-label={t('statistics.period')}>
        {RANGE_PRESETS.map((preset) => {
          const presetRange = getPresetRange(preset, today);
          const isSelected =
            presetRange.startDate === range.startDate && presetRange.endDate === range.endDate;
          return (
            <Chip
              key={preset}
              label={t(`exporting.presets.${preset}`)}
              isSelected={isSelected}
              onPress={() => onChange(presetRange)}
            />
          );
        })}
      </Row>
      <Field error={error}>
        <Row>
          {(['startDate', 'endDate'] as const).map((key) => (
            <Column key={key} fills>
              <Field label={t(`exporting.${key}`)}>
                <DatePicker
                  label={t(`exporting.${key}`)}
                  value={range[key]}
                  text={formatDate(range[key], 'medium')}
                  hasError={error !== undefined}
                  onChange={(date) => onChange({ ...range, [key]: date })}
                />
              </Field>
            </Column>
          ))}
        </Row>
      </Field>
    </>
  );
}
