import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, type ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme-context';
import { RADII, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { TextButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';

const TONES = {
  info: { color: 'accent', fill: 'heroFill', icon: 'information-circle' },
  warning: { color: 'warning', fill: 'warningFill', icon: 'warning' },
  error: { color: 'expense', fill: 'errorFill', icon: 'alert-circle' },
} satisfies Record<string, { color: ColorName; fill: ColorName; icon: IconName }>;

interface BannerProps {
  tone: keyof typeof TONES;
  title?: string;
  message: string;
  icon?: IconName;
  actions?: { label: string; onPress: () => void }[];
}

export function Banner({ tone, title, message, icon, actions }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { color, fill } = TONES[tone];
  const colorStyle = {
    backgroundColor: colors[fill],
    borderColor: applyOpacity(colors[color], 0.28),
  };
  return (
    <View role={tone === 'info' ? undefined : 'alert'} style={[styles.banner, colorStyle]}>
      <Icon name={icon ?? TONES[tone].icon} color={color} />
      <Column fills gap="xxs">
        {title !== undefined && <AppText variant="label">{title}</AppText>}
        <AppText variant="caption" color={title === undefined ? 'text' : 'muted'}>
          {message}
        </AppText>
        {actions && (
          <Row gap="xl" wraps style={styles.actions}>
            {actions.map((action) => (
              <TextButton key={action.label} {...action} />
            ))}
          </Row>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  actions: { marginTop: SPACING.sm, marginBottom: SPACING.xxs },
});
