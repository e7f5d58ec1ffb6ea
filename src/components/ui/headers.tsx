import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING, TEXT_STYLES } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { FitText } from './FitText';
import { Column, Row } from './layout';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** Controls at the end of the header. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactNode {
  return (
    <Column style={styles.tabHeader}>
      <Row style={styles.titleRow}>
        <Column fills>
          <FitText variant="title" role="heading">
            {title}
          </FitText>
        </Column>
        {children}
      </Row>
      <AppText variant="caption" color="muted" style={styles.subtitle}>
        {subtitle}
      </AppText>
    </Column>
  );
}

interface StackHeaderProps {
  title: string;
  /** A form shows a cross in place of the back arrow. */
  isForm?: boolean;
  /** An `IconButton` at the end of the header. */
  children?: ReactNode;
}

export function StackHeader({ title, isForm, children }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.stackHeader}>
      <IconButton
        icon={isForm ? 'close' : 'chevron-back'}
        label={isForm ? t('common.close') : t('common.back')}
        onPress={navigation.goBack}
      />
      <AppText variant="heading" role="heading" numberOfLines={2} style={styles.stackTitle}>
        {title}
      </AppText>
      <View style={styles.action}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  titleRow: { minHeight: SIZES.touchTarget },
  // Keeps its height while the text loads, so that the screen does not shift.
  subtitle: { minHeight: TEXT_STYLES.caption.lineHeight, marginTop: -SPACING.xs },
  stackHeader: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  stackTitle: { flex: 1, textAlign: 'center' },
  action: { width: SIZES.touchTarget },
});
