import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { type IconName, IconTile } from '@/components/ui/Icon';
import type { RouteDrawing } from '@/services/route-map';
import { useServices } from '@/services/services-context';
import { useTheme } from '@/theme/theme-context';
import { SPACING } from '@/theme/tokens';

const MIN_HEIGHT = 180;

export function RouteCard({
  drawing,
  style,
}: {
  drawing: RouteDrawing;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation();
  const { RouteMap } = useServices();
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, { backgroundColor: colors.inset }, style]}>
      <View accessible role="img" aria-label={t('route.map')} style={StyleSheet.absoluteFill}>
        <RouteMap {...drawing} />
      </View>
    </Card>
  );
}

interface RoutePlaceholderProps {
  icon: IconName;
  title: string;
  message: string;
  style?: StyleProp<ViewStyle>;
  /** An action below the message. */
  children?: ReactNode;
}

/** Replaces the map when there is no route to draw, and says why. */
export function RoutePlaceholder(props: RoutePlaceholderProps): ReactNode {
  return (
    <Card style={[styles.card, styles.placeholder, props.style]}>
      <IconTile name={props.icon} color="muted" />
      <View>
        <AppText variant="label" style={styles.text}>
          {props.title}
        </AppText>
        <AppText variant="caption" color="muted" style={styles.text}>
          {props.message}
        </AppText>
      </View>
      {props.children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: MIN_HEIGHT, overflow: 'hidden' },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  text: { textAlign: 'center' },
});
