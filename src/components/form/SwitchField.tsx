import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { applyOpacity } from '@/theme/colors';
import { useTheme } from '@/theme/theme-context';
import { SPACING } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { Column } from '../ui/layout';
import { useControlStyle } from './Field';
import type { FieldBinding } from './TextField';

export function SwitchField<Values extends FieldValues>(
  props: FieldBinding<Values, boolean>,
): ReactNode {
  const { control, name, label, hint } = props;
  const { colors } = useTheme();
  const {
    field: { value, onChange },
  } = useController({ control, name });
  return (
    <View style={[useControlStyle({}), styles.box]}>
      <Column fills>
        <AppText variant="label">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        )}
      </Column>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        color={colors.accent}
        trackColor={{
          false: applyOpacity(colors.muted, 0.4),
          true: applyOpacity(colors.accent, 0.5),
        }}
        thumbColor={value ? colors.accent : colors.muted}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: SPACING.md },
});
