import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '@/theme/theme-context';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/layout';

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <Column style={styles.field}>
      {label !== undefined && (
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
      )}
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <Row role="alert" style={styles.error}>
      <Icon name="alert-circle" color="expense" size={SIZES.smallIcon} />
      <AppText variant="caption" color="expense" style={styles.errorText}>
        {message}
      </AppText>
    </Row>
  );
}

/** Returns the bordered box shared by text inputs and picker buttons. */
export function useControlStyle(state: { hasError?: boolean; isFocused?: boolean }): ViewStyle[] {
  const { colors } = useTheme();
  const validBorderColor = state.isFocused ? colors.accent : colors.border;
  const borderColor = state.hasError ? colors.expense : validBorderColor;
  return [styles.control, { backgroundColor: colors.surface, borderColor }];
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs + SPACING.xxs },
  error: { gap: SPACING.xs + SPACING.xxs },
  errorText: { flex: 1 },
  control: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md + SPACING.xxs,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
});
