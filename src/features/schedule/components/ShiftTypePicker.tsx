import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { Row } from '@/components/ui/layout';
import { OptionTile } from '@/components/ui/OptionTile';
import { SHIFT_TYPES, type ShiftType } from '@/db/schema';
import { SIZES, SPACING } from '@/theme/tokens';

import { getShiftStyle } from '../shift-styles';

interface ShiftTypePickerProps {
  label: string;
  /** Omit it to get plain buttons instead of radio buttons. */
  selectedType?: ShiftType | null;
  isLarge?: boolean;
  onPick: (type: ShiftType) => void;
}

export function ShiftTypePicker({
  label,
  selectedType,
  isLarge,
  onPick,
}: ShiftTypePickerProps): ReactNode {
  const { t } = useTranslation();
  const isRadioGroup = selectedType !== undefined;
  return (
    <Row role={isRadioGroup ? 'radiogroup' : 'group'} aria-label={label}>
      {SHIFT_TYPES.map((type) => {
        const shiftStyle = getShiftStyle(type);
        const isSelected = type === selectedType;
        return (
          <OptionTile
            key={type}
            label={t(`schedule.types.${type}`)}
            {...shiftStyle}
            border={isSelected ? shiftStyle.color : shiftStyle.border}
            isSelected={isRadioGroup ? isSelected : undefined}
            onPress={() => {
              playSelectionHaptic();
              onPick(type);
            }}
            style={isLarge ? styles.largeOption : styles.option}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: SIZES.control + SPACING.xs, borderWidth: 2 },
  largeOption: { minHeight: SIZES.control + SPACING.xl, borderWidth: 2 },
});
