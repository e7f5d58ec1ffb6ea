import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import { useStartWorkday } from '@/features/workday/hooks/use-start-workday';
import { applyOpacity } from '@/theme/colors';
import { useTheme } from '@/theme/theme-context';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

export function StartButton({ hasWorkedToday }: { hasWorkedToday: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const startWorkday = useStartWorkday();
  const label = hasWorkedToday ? t('home.startAgain') : t('home.start');
  return (
    <Touchable
      aria-label={label}
      onPress={startWorkday}
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      <View style={[styles.playCircle, { backgroundColor: applyOpacity(colors.onPrimary, 0.2) }]}>
        <Icon name="play" color="onPrimary" size={SIZES.largeIcon} />
      </View>
      <Column fills>
        <AppText variant="metric" color="onPrimary">
          {label}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {hasWorkedToday ? t('home.startAgainHint') : t('home.startHint')}
        </AppText>
      </Column>
      <Icon name="arrow-forward" color="onPrimary" size={SIZES.largeIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  playCircle: {
    width: SIZES.control,
    height: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: SPACING.xxs,
    borderRadius: RADII.pill,
  },
});
