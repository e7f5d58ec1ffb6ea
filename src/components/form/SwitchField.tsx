import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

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
      <Switch aria-label={label} value={value} onValueChange={onChange} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: SPACING.md },
});
