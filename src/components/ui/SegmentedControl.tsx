import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme-context';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import { FitText } from './FitText';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getValueLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.control, { backgroundColor: colors.inset }]}
    >
      {props.values.map((value) => {
        const isSelected = value === props.selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <FitText variant="label" color={isSelected ? 'text' : 'muted'} isCentered>
              {props.getValueLabel(value)}
            </FitText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', padding: SPACING.xs, borderRadius: RADII.control },
  segment: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control - SPACING.xs,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
