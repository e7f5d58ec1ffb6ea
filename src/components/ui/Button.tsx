import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme-context';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surface', border: 'border', content: 'text' },
  accent: { fill: 'surface', border: 'border', content: 'accent' },
  destructive: { fill: 'surface', border: 'border', content: 'expense' },
  inverse: { fill: 'text', border: 'text', content: 'background' },
} satisfies Record<string, Record<string, ColorName>>;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  iconColor?: ColorName;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibleName?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, variant = 'primary', icon, isCompact, isDisabled, isLoading } = props;
  const { colors } = useTheme();
  const { fill, border, content } = VARIANT_COLORS[variant];
  const isProminent = !isCompact && fill !== 'surface';
  return (
    <Touchable
      onPress={props.onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={props.accessibleName}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        props.style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size={SIZES.icon} color={colors[content]} />}
      {!isLoading && icon && <Icon name={icon} color={props.iconColor ?? content} />}
      <AppText variant={isProminent ? 'heading' : 'label'} color={content} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibleName?: string;
}

/** A link-style action. Its negative margins keep the 44-point target from enlarging the row. */
export function TextButton(props: TextButtonProps): ReactNode {
  return (
    <Touchable onPress={props.onPress} aria-label={props.accessibleName} style={styles.textButton}>
      <AppText variant="label" color={props.color ?? 'accent'}>
        {props.label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isOutlined?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isOutlined,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const outline = { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface };
  return (
    <Touchable
      onPress={onPress}
      aria-label={label}
      style={[styles.iconButton, isOutlined && outline]}
    >
      <Icon name={icon} color={color} size={isOutlined ? SIZES.icon : SIZES.largeIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
  textButton: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    marginHorizontal: -SPACING.sm,
    marginVertical: -SPACING.md,
    borderRadius: RADII.tile,
  },
  iconButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
