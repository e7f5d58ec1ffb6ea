import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field } from '@/components/form/Field';
import type { FieldBinding } from '@/components/form/TextField';
import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/i18n/formatter-context';
import { useTheme } from '@/theme/theme-context';
import { FONTS, RADII, SPACING, TEXT_STYLES } from '@/theme/tokens';

const MAX_DISPLAY_SIZE_LENGTH = 8;
/** The width of a tabular digit of the bold font, relative to its size. */
const DIGIT_WIDTH_RATIO = 0.66;

/** The large amount input. It takes the focus when it mounts empty. */
export function AmountField<Values extends FieldValues>(
  props: FieldBinding<Values, string>,
): ReactNode {
  const { control, name, label, hint } = props;
  const { colors, isDark } = useTheme();
  const { currencySymbol } = useFormatter();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  const text: string = value;
  const isLong = currencySymbol.length + text.length > MAX_DISPLAY_SIZE_LENGTH;
  const { fontSize } = isLong ? TEXT_STYLES.title : TEXT_STYLES.display;
  const inputWidth = Math.max(1, text.length) * fontSize * DIGIT_WIDTH_RATIO + SPACING.xs;

  return (
    <Field hint={hint} error={error?.message}>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: error ? colors.expense : colors.accent },
        ]}
      >
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
        <View style={styles.amountRow}>
          <View style={styles.symbol}>
            <AppText variant="display" color="muted" allowFontScaling={false} style={{ fontSize }}>
              {currencySymbol}
            </AppText>
          </View>
          <TextInput
            ref={ref}
            aria-label={label}
            value={text}
            onChangeText={onChange}
            autoFocus={text === ''}
            inputMode="decimal"
            allowFontScaling={false}
            placeholder="0"
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            style={[styles.input, { color: colors.text, fontSize, flexBasis: inputWidth }]}
          />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', padding: SPACING.lg, borderRadius: RADII.card, borderWidth: 1 },
  // The symbol and the input share the spare width equally, which centres the amount.
  amountRow: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  symbol: { flexGrow: 1, alignItems: 'flex-end' },
  input: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    height: TEXT_STYLES.display.lineHeight + SPACING.xs,
    padding: 0,
    fontFamily: FONTS.bold,
    fontVariant: ['tabular-nums'],
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
