import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FitText } from '@/components/ui/FitText';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import { SHIFT_TYPES, type ShiftType } from '@/db/schema';
import { useTheme } from '@/theme/theme-context';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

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
  const { colors } = useTheme();
  const isRadioGroup = selectedType !== undefined;
  return (
    <Row role={isRadioGroup ? 'radiogroup' : 'group'} aria-label={label}>
      {SHIFT_TYPES.map((type) => {
        const { icon, color, fill, border } = getShiftStyle(type);
        const isSelected = type === selectedType;

        return (
          <Touchable
            key={type}
            role={isRadioGroup ? 'radio' : 'button'}
            aria-checked={isRadioGroup ? isSelected : undefined}
            onPress={() => {
              playSelectionHaptic();
              onPick(type);
            }}
            style={[
              styles.option,
              isLarge && styles.largeOption,
              {
                backgroundColor: colors[fill],
                borderColor: colors[isSelected ? color : border],
              },
            ]}
          >
            <Icon name={icon} color={color} />
            <FitText variant="smallLabel" color={color} isCentered>
              {t(`schedule.types.${type}`)}
            </FitText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    minHeight: SIZES.control + SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    padding: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 2,
  },
  largeOption: { minHeight: SIZES.control + SPACING.xl },
});
