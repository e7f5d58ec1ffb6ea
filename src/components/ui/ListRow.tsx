import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { SIZES, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName, IconTile } from './Icon';
import { Column, Row } from './layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** A figure at the end of the row. It moves below the title when both do not fit. */
  value?: string;
  valueColor?: ColorName;
  /** A control at the end of the row, outside the row's own touch target. */
  action?: ReactNode;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, icon, value, action, onPress } = props;
  const content = (
    <>
      {icon && <IconTile name={icon} color={props.iconColor} />}
      <Row fills wraps style={styles.texts}>
        <Column style={styles.titles}>
          <AppText variant="label">{title}</AppText>
          {!!subtitle && (
            <AppText variant="caption" color="muted" numberOfLines={3}>
              {subtitle}
            </AppText>
          )}
        </Column>
        {value !== undefined && (
          <AppText variant="label" color={props.valueColor} style={styles.value}>
            {value}
          </AppText>
        )}
      </Row>
      {onPress && value === undefined && !action && <Icon name="chevron-forward" color="muted" />}
    </>
  );
  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

interface MenuRowProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  /** The current value of the setting that the row opens. */
  value?: string;
  /** Makes the row a radio button. */
  isSelected?: boolean;
}

export function MenuRow({
  label,
  icon,
  color,
  value,
  isSelected,
  onPress,
}: MenuRowProps): ReactNode {
  return (
    <Touchable
      onPress={onPress}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={styles.menuRow}
    >
      {icon && <Icon name={icon} color={color} />}
      <Row fills wraps style={styles.texts}>
        <AppText color={color} style={styles.menuText}>
          {label}
        </AppText>
        {value !== undefined && (
          <AppText color="muted" style={styles.menuText}>
            {value}
          </AppText>
        )}
      </Row>
      {value !== undefined && isSelected === undefined && (
        <Icon name="chevron-forward" color="muted" />
      )}
      {isSelected !== undefined && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accent' : 'muted'}
        />
      )}
    </Touchable>
  );
}

const MIN_TITLE_WIDTH = 104;

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { justifyContent: 'space-between', rowGap: 0 },
  titles: { flexGrow: 1, flexBasis: MIN_TITLE_WIDTH },
  value: { fontVariant: ['tabular-nums'] },
  action: { paddingRight: SPACING.lg },
  menuRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  menuText: { flexShrink: 1 },
});
