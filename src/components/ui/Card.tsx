import { Children, Fragment, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme-context';
import { RADII, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Divider, Row } from './layout';
import { Touchable } from './Touchable';

const TONE_COLORS = {
  surface: { fill: 'surface', border: 'border' },
  inset: { fill: 'inset', border: 'inset' },
  hero: { fill: 'heroFill', border: 'heroBorder' },
  recording: { fill: 'recordingFill', border: 'recordingBorder' },
} satisfies Record<string, Record<string, ColorName>>;

interface CardProps {
  tone?: keyof typeof TONE_COLORS;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ tone = 'surface', onPress, style, children }: CardProps): ReactNode {
  const { colors } = useTheme();
  const { fill, border } = TONE_COLORS[tone];
  const cardStyle = [
    styles.card,
    { backgroundColor: colors[fill], borderColor: colors[border] },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

/** A card of rows with a divider between each two. Renders nothing without rows. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Card style={styles.listCard}>
      {rows.map((row, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <View style={styles.dividerInset}>
              <Divider />
            </View>
          )}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface HeadingRowProps {
  title: string;
  /** A muted value or a control at the end of the row. */
  trailing?: ReactNode;
}

export function HeadingRow({ title, trailing }: HeadingRowProps): ReactNode {
  return (
    <Row style={styles.headingRow} wraps>
      <AppText variant="heading" role="heading" style={styles.headingTitle}>
        {title}
      </AppText>
      {typeof trailing === 'string' ? (
        <AppText variant="caption" color="muted">
          {trailing}
        </AppText>
      ) : (
        trailing
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, padding: SPACING.lg, gap: SPACING.md },
  listCard: { padding: 0, gap: 0, overflow: 'hidden' },
  dividerInset: { paddingHorizontal: SPACING.lg },
  headingRow: { justifyContent: 'space-between' },
  headingTitle: { flexShrink: 1 },
});
