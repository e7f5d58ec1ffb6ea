import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FitText } from '@/components/ui/FitText';
import { Column, Row } from '@/components/ui/layout';
import type { ShiftType } from '@/db/schema';
import { useTheme } from '@/theme/theme-context';
import { RADII, SPACING } from '@/theme/tokens';

import type { FillMode } from '../hooks/use-fill-mode';
import { getShiftStyle } from '../shift-styles';

/** Stays on screen while fill mode is on, and holds its Undo and Done. */
export function FillModeBar({
  type,
  fillMode,
}: {
  type: ShiftType;
  fillMode: FillMode;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { color, fill } = getShiftStyle(type);
  const { changeCount } = fillMode;
  return (
    <Row style={[styles.bar, { backgroundColor: colors[fill], borderColor: colors[color] }]}>
      <Column fills aria-live="polite">
        <FitText variant="label" color={color}>
          {t('schedule.filling', { type: t(`schedule.types.${type}`) })}
        </FitText>
        <FitText variant="caption" color={color}>
          {changeCount === 0
            ? t('schedule.tapDays')
            : t('schedule.daysChanged', { count: changeCount })}
        </FitText>
      </Column>
      <Button
        label={t('common.undo')}
        variant="secondary"
        isCompact
        isDisabled={changeCount === 0}
        onPress={fillMode.undoLastChange}
      />
      <Button label={t('common.done')} isCompact onPress={fillMode.exitMode} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.lg,
    padding: SPACING.md + 1,
    borderRadius: RADII.card,
    borderWidth: 2,
  },
});
