import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldError } from '@/components/form/Field';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { Card, HeadingRow } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import type { ShiftType } from '@/db/schema';
import { useTheme } from '@/theme/theme-context';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import { MAX_PATTERN_LENGTH } from '../schedule';
import { getShiftStyle } from '../shift-styles';
import { ShiftTypePicker } from './ShiftTypePicker';

interface PatternEditorProps {
  pattern: ShiftType[];
  error?: string;
  onChange: (pattern: ShiftType[]) => void;
}

/** The type buttons append a day, or change the selected one. */
export function PatternEditor({ pattern, error, onChange }: PatternEditorProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [tappedIndex, setTappedIndex] = useState<number | null>(null);
  const [wasAppendRefused, setWasAppendRefused] = useState(false);
  // A preset can replace the pattern with a shorter one.
  const selectedIndex = tappedIndex !== null && tappedIndex < pattern.length ? tappedIndex : null;
  const isFull = pattern.length === MAX_PATTERN_LENGTH;
  const message =
    wasAppendRefused && isFull ? t('cycle.tooLong', { limit: MAX_PATTERN_LENGTH }) : error;

  function changePattern(newPattern: ShiftType[]): void {
    setTappedIndex(null);
    setWasAppendRefused(false);
    onChange(newPattern);
  }

  function applyType(type: ShiftType): void {
    if (selectedIndex !== null) {
      changePattern(pattern.map((oldType, index) => (index === selectedIndex ? type : oldType)));
    } else if (isFull) {
      setWasAppendRefused(true);
    } else {
      changePattern([...pattern, type]);
    }
  }

  const removeDay = (removedIndex: number): void =>
    changePattern(pattern.filter((_, index) => index !== removedIndex));
  const pickerLabel =
    selectedIndex === null
      ? t('cycle.addDay')
      : t('cycle.changeDay', { number: selectedIndex + 1 });

  return (
    <Card style={styles.card}>
      <HeadingRow
        title={t('cycle.pattern')}
        trailing={t('cycle.length', { length: pattern.length, limit: MAX_PATTERN_LENGTH })}
      />
      <Row wraps gap="xs" style={styles.tiles}>
        {pattern.length === 0 && (
          <Column fills>
            <AppText color="muted">{t('cycle.emptyHint')}</AppText>
          </Column>
        )}
        {pattern.map((type, index) => {
          const { icon, color, fill, border } = getShiftStyle(type);
          const isSelected = index === selectedIndex;
          return (
            <Touchable
              key={index}
              aria-label={t('cycle.dayLabel', {
                number: index + 1,
                type: t(`schedule.types.${type}`),
              })}
              onPress={() => setTappedIndex(isSelected ? null : index)}
              style={[
                styles.tile,
                { backgroundColor: colors[fill], borderColor: colors[isSelected ? color : border] },
              ]}
            >
              <Icon name={icon} color={color} size={SIZES.smallIcon} />
              <AppText variant="micro" color={color}>
                {index + 1}
              </AppText>
            </Touchable>
          );
        })}
        {pattern.length > 0 && (
          <Touchable
            aria-label={t('cycle.removeLastDay')}
            onPress={() => removeDay(pattern.length - 1)}
            style={[styles.tile, styles.removeTile, { borderColor: colors.border }]}
          >
            <Icon name="backspace-outline" color="muted" />
          </Touchable>
        )}
      </Row>
      {message !== undefined && <FieldError message={message} />}
      <Row style={styles.pickerHeader}>
        <Column fills>
          <AppText variant="caption" color="muted">
            {pickerLabel}
          </AppText>
        </Column>
        {selectedIndex !== null && (
          <TextButton
            label={t('cycle.removeDay', { number: selectedIndex + 1 })}
            color="expense"
            onPress={() => removeDay(selectedIndex)}
          />
        )}
      </Row>
      <ShiftTypePicker label={pickerLabel} onPick={applyType} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Seven tiles fit in a row of a 390-point screen.
  card: { gap: SPACING.sm, padding: SPACING.md },
  tiles: { minHeight: SIZES.control },
  tile: {
    width: SIZES.touchTarget,
    minHeight: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    borderRadius: RADII.tile,
    borderWidth: 2,
  },
  removeTile: { borderWidth: 1, borderStyle: 'dashed' },
  pickerHeader: { minHeight: SPACING.xl + SPACING.xs },
});
