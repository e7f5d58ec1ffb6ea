import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFormatter } from '@/i18n/formatter-context';

import { describeDuePoints, describeInterval, describeLimit, URGENCY_COLORS } from '../due-text';
import type { ItemStatus } from '../maintenance-overview';
import { getItemIcon } from '../recommended-items';

export function ItemCard({
  item,
  dueStatus,
  onPress,
}: ItemStatus & { onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const limit = dueStatus?.leadingLimit;
  const color = limit ? URGENCY_COLORS[limit.urgency] : 'muted';
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile name={getItemIcon(item.id)} color={color} />
        <Column fills>
          <Row wraps style={styles.titleRow}>
            <AppText variant="label" style={styles.text}>
              {item.name}
            </AppText>
            <AppText variant="smallLabel" color={color} style={styles.text}>
              {limit ? describeLimit(limit, formatter) : t('maintenance.noHistory')}
            </AppText>
          </Row>
          <AppText variant="caption" color="muted">
            {dueStatus
              ? t('maintenance.dueAt', { points: describeDuePoints(dueStatus, formatter) })
              : describeInterval(item, formatter)}
          </AppText>
        </Column>
      </Row>
      {limit && <ProgressBar progress={limit.usedFraction} color={color} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { justifyContent: 'space-between', rowGap: 0 },
  text: { flexShrink: 1 },
});
